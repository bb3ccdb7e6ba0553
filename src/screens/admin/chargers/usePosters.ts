import { inService } from '@domain/booking/chargers';

import { useAnnounce } from '@/hooks/useAction';
import { useBuilding } from '@/hooks/useBuilding';
import { useChargerCodes } from '@/hooks/useGarage';
import { usePrint } from '@/hooks/usePaperwork';
import { useWords } from '@/i18n/Words';
import { useChoices } from '@/stores/choices';
import { useOffline } from '@/stores/connection';

import { postersHtml } from './posters';

/** Prints the poster of one charger, or of every charger in service. */
export function usePosters(chargerId?: string) {
  const words = useWords();
  const { condo, chargers } = useBuilding();
  const codes = useChargerCodes(chargerId);
  const isOffline = useOffline();
  const printing = usePrint();
  const announce = useAnnounce();

  async function print(): Promise<void> {
    if (!codes.data) {
      codes.retry();
      return void announce({ ok: false, failure: { reason: isOffline ? 'offline' : 'unknown' } });
    }
    const codeById = new Map(codes.data.map(({ id, shortCode }) => [id, shortCode]));
    const posters = (chargerId ? chargers : chargers.filter(inService)).flatMap((charger) => {
      const shortCode = codeById.get(charger.id);
      return shortCode ? [{ charger, shortCode }] : [];
    });
    if (!announce(await printing.run(postersHtml(posters, condo.name, words)))) return;
    void useChoices.setState(({ postersPrinted }) => ({
      postersPrinted: { ...postersPrinted, [condo.id]: true },
    }));
  }

  return {
    print,
    pending: printing.pending,
    isLoading: codes.status === 'connecting' && !isOffline,
  };
}
