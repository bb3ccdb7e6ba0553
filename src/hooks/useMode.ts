import { useSession, type Mode } from '@/stores/session';

import { useBuilding } from './useBuilding';

/** Whatever was chosen last, only an administrator manages. */
export function useMode(): Mode {
  const chosen = useSession((session) => session.mode);
  return useBuilding().isAdmin ? chosen : 'book';
}
