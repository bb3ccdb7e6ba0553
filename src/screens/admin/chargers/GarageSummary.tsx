import { StyleSheet } from 'react-native';

import { inService } from '@domain/booking/chargers';
import type { ChargerNow } from '@domain/booking/grid';

import { Button } from '@/components/Button';
import { Figures } from '@/components/Figure';
import { FigureTile } from '@/components/FigureTile';
import { Column, Row } from '@/components/Layout';
import { useBuilding } from '@/hooks/useBuilding';
import { useWords } from '@/i18n/Words';
import { space } from '@/theme';

import { usePosters } from './usePosters';

export function GarageSummary({ states, onAdd }: { states: ChargerNow[]; onAdd(): void }) {
  const { t } = useWords();
  const { chargers } = useBuilding();
  const posters = usePosters();
  const working = chargers.filter(inService).length;
  const countOf = (...wanted: ChargerNow[]) =>
    String(states.filter((state) => wanted.includes(state)).length);

  return (
    <Column style={styles.summary}>
      <Figures>
        <FigureTile label={t('chargers.inService')} value={`${working}/${chargers.length}`} />
        <FigureTile label={t('chargers.free')} value={countOf('free')} />
        <FigureTile
          label={t('common.chargerNow.inUse')}
          value={countOf('inUse', 'stillOccupied')}
        />
      </Figures>
      <Row wrap>
        <Button
          icon="add"
          label={t('chargers.add')}

          needsConnection
          onPress={onAdd}
          style={styles.button}
        />
        <Button
          look="secondary"
          icon="print-outline"
          label={t('chargers.posters')}
          spokenLabel={t('chargers.printAll')}
          pending={posters.pending}
          disabled={posters.isLoading || working === 0}
          onPress={posters.print}
          style={styles.button}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: space[3] },
  button: { flexGrow: 1, flexShrink: 1 },
});
