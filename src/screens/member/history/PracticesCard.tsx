import { memo } from 'react';

import { MIN_TURNS, PRACTICE_DAYS, type Practices, type Tip } from '@domain/reports/practices';

import { Callout } from '@/components/Callout';
import { Figure, Figures } from '@/components/Figure';
import { Column } from '@/components/Layout';
import { Panel } from '@/components/Panel';
import { Txt } from '@/components/Txt';
import { useWords } from '@/i18n/Words';

import { WeeklyChart } from './WeeklyChart';

const TIPS_SHOWN = 2;
const NO_FIGURE = '–';

function TipBox({ tip }: { tip: Tip }) {
  const { t, format } = useWords();
  const text = t(`practices.tip.${tip.topic}`, {
    count: tip.count,
    duration: 'minutes' in tip && format.duration(tip.minutes),
    enough: 'enoughMin' in tip && format.duration(tip.enoughMin),
  });
  return <Callout tone="green" text={text} />;
}

export const PracticesCard = memo(function PracticesCard({ practices }: { practices: Practices }) {
  const { turns, onTimeRate, averageOverstayMin, enteredKwh, weeks, tips } = practices;
  const { t, format } = useWords();
  return (
    <Panel
      role="group"
      aria-label={t('practices.title')}
      title={t('practices.title')}
      aside={<Txt kind="small">{t('practices.period', { days: PRACTICE_DAYS })}</Txt>}
    >
      <Figures>
        <Figure
          value={onTimeRate === null ? NO_FIGURE : format.percent(onTimeRate)}
          label={t('practices.onTime')}
        />
        <Figure
          value={averageOverstayMin === null ? NO_FIGURE : format.duration(averageOverstayMin)}
          label={t('practices.overstay')}
        />
        <Figure value={format.number(enteredKwh, 0)} label={t('practices.kWh')} />
      </Figures>
      <WeeklyChart weeks={weeks} />
      <Column gap={2}>
        {onTimeRate === null && (
          <Callout text={t('practices.tooLittle', { count: MIN_TURNS - turns })} />
        )}
        {tips.slice(0, TIPS_SHOWN).map((tip) => (
          <TipBox key={tip.topic} tip={tip} />
        ))}
      </Column>
    </Panel>
  );
});
