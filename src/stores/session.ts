import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { keptOnDevice } from './persistence';

/** An administrator charges a car too, and switches between the two sets of tabs. */
export type Mode = 'book' | 'manage';

interface Session {
  userId: string | null;
  condoId: string | null;
  mode: Mode;
}

export const SIGNED_OUT: Session = { userId: null, condoId: null, mode: 'book' };

/** Kept on the device, so a launch reopens the last condominium without waiting for the network. */
export const useSession = create<Session>()(
  persist(() => SIGNED_OUT, keptOnDevice<Session>('session', 1)),
);
