import { print, shareFile } from '@/services/paperwork';

import { useAction } from './useAction';

export const usePrint = () => useAction(print, { worksOffline: true });

export const useShareFile = () => useAction(shareFile, { worksOffline: true });
