import { View } from 'react-native';

import type { Usage } from '@domain/reports/usage';

import { Callout } from '@/components/Callout';
import { Figure, Figures } from '@/components/Figure';
import { Divider } from '@/components/Layout';
import { Panel } from '@/components/Panel';
import { Txt } from '@/components/Txt';
import { useWords } from '@/i18n/Words';

import type { Price } from './price';
import { useEstimateNote } from './useEstimateNote';

export function UsageTotals({ total, price }: { total: Usage; price: Price | null }) {
  const { charges, minutes, noShows, enteredKwh, estimatedKwh } = total;
  const { t, format } = useWords();
  const estimate = useEstimateNote(estimatedKwh, price);
  return (
    <Panel>
      <View accessible>
        <Txt kind="overline">{t('reports.entered')}</Txt>
        <Txt kind="display" maxFontSizeMultiplier={1.2}>
          {format.number(enteredKwh)}
          <Txt kind="strong"> kWh</Txt>
        </Txt>
        {price && (
          <Txt kind="heading" colour="action">
            {price.costOf(enteredKwh)}
          </Txt>
        )}
      </View>
      {estimate !== null && <Callout title={estimate} text={t('reports.aboutEstimates')} />}
      <Divider />
      <Figures>
        <Figure small value={format.number(charges)} label={t('reports.charges')} />
        <Figure small value={format.number(minutes / 60)} label={t('reports.hours')} />
        <Figure small value={format.number(noShows)} label={t('reports.noShows')} />
      </Figures>
    </Panel>
  );
}
