import * as v from 'valibot';

import * as field from '@domain/contract/fields';

import { useAction } from './useAction';
import { useServices } from './useServices';

export const credentials = v.object({
  email: field.email,
  password: v.pipe(v.string(), v.nonEmpty()),
});

export function useSignIn() {
  const { auth } = useServices();
  return useAction(({ email, password }: v.InferOutput<typeof credentials>) =>
    auth.signIn(email, password),
  );
}
