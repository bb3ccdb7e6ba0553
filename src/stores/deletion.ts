import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Failure } from '@/services/failure';

import { keptOnDevice } from './persistence';

interface Deletion {
  /** Who asked for it. Kept on the device, so that a launch can finish an interrupted one. */
  userId: string | null;
  pending: boolean;
  failure: Failure | null;
}

/** An account's deletion outlives the screen that began it, which goes when the profile does. */
export const useDeletion = create<Deletion>()(
  persist((): Deletion => ({ userId: null, pending: false, failure: null }), {
    ...keptOnDevice<Pick<Deletion, 'userId'>>('deletion', 1),
    partialize: ({ userId }) => ({ userId }),
  }),
);
