import type { DecodedIdToken } from 'firebase-admin/auth';

import type { ReplyOf } from '@domain/contract/replies';
import type { CallableName, ParsedRequest } from '@domain/contract/requests';
import type { User } from '@domain/model/people';

import type { Work } from '../engine/work';

export type Token = Pick<DecodedIdToken, 'uid' | 'auth_time' | 'firebase'>;

/** What the transport knows about whoever is calling. */
export interface Origin {
  token: Token | null;
  ip: string;
}

export type Visit = Work & Origin;

/** A call by someone with a profile and a session that still counts. */
export interface Call extends Visit {
  caller: User;
}

export type Handler<N extends CallableName, Context = Call> = (
  context: Context,
  request: ParsedRequest<N>,
) => Promise<ReplyOf<N>>;
