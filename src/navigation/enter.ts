import { create } from 'zustand';

import { useSession, type Mode } from '@/stores/session';

import type { Destination } from './routes';

/** Where to go once the navigator holds the open condominium's screens. */
export const useArrival = create<{ destination: Destination | null }>(() => ({
  destination: null,
}));

/** Opens a condominium at its home, with `destination` on top if that is another screen. */
export function enterCondominium(
  condoId: string,
  mode: Mode,
  destination: Destination = { name: 'Home' },
): void {
  useSession.setState({ condoId, mode });
  useArrival.setState({ destination });
}
