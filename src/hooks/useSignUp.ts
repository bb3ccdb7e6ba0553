import { useEffect, useState } from 'react';
import * as v from 'valibot';
import { createStore } from 'zustand';

import * as field from '@domain/contract/fields';

import { useWords } from '@/i18n/Words';
import { useSteadyCallback } from '@/utils/useSteadyCallback';

import { useAction } from './useAction';
import { useServices } from './useServices';

export const newAccount = v.object({
  name: field.name,
  email: field.email,
  password: field.password,
});

/** Creating the account replaces every screen, so the name waits here for the profile. */
const newcomer = createStore<{ name: string | null }>(() => ({ name: null }));

export function useSignUp() {
  const { auth } = useServices();
  return useAction(async ({ name, email, password }: v.InferOutput<typeof newAccount>) => {
    newcomer.setState({ name });
    try {
      await auth.signUp(email, password);
    } catch (error) {
      newcomer.setState({ name: null });
      throw error;
    }
  });
}

/** Gives an account its profile. With a `typedName` from signing up, it starts by itself. */
export function useNewProfile() {
  const { auth, call } = useServices();
  const { language } = useWords();
  const [typedName] = useState(newcomer.getState().name);
  const [mustAsk, setMustAsk] = useState(typedName === null);
  const create = useAction((name: string) => call('ensureProfile', { name, language }));
  const createAs = useSteadyCallback(create.run);

  useEffect(() => {
    newcomer.setState({ name: null });
    if (typedName) void createAs(typedName).then(({ ok }) => setMustAsk(!ok));
  }, [typedName, createAs]);

  useEffect(() => {
    if (create.failure?.reason === 'signed_out') void auth.signOut();
  }, [auth, create.failure]);

  return { typedName, mustAsk, create };
}
