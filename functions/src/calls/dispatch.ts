import * as v from 'valibot';

import { refusalFor } from '@domain/contract/fields';
import type { ReplyOf } from '@domain/contract/replies';
import { requests, type CallableName, type ParsedRequest } from '@domain/contract/requests';

import { refuse } from '../refuse';
import type { Server } from '../server';
import type { Origin } from './handler';
import { handlers } from './handlers';
import { runInvocation } from '../engine/invocation';

const OPEN_TO_ALL: CallableName[] = ['serverTime', 'requestEmailCode', 'verifyEmailCode'];

/** Answers one call, whatever transport brought it. */
export async function dispatch<N extends CallableName>(
  server: Server,
  name: N,
  data: unknown,
  origin: Origin,
): Promise<ReplyOf<N>> {
  if (!origin.token && !OPEN_TO_ALL.includes(name)) refuse({ reason: 'signed_out' });
  const parsed = v.safeParse(requests[name], data ?? {}, { abortEarly: true });
  if (!parsed.success) refuse(refusalFor(parsed.issues[0]));
  const request = parsed.output as ParsedRequest<N>;
  return runInvocation(server, (work) => handlers[name]({ ...work, ...origin }, request));
}
