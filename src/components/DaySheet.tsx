import { Suspense } from 'react';

import { useWords } from '@/i18n/Words';

import { lazyModule } from './lazy';
import { Skeleton } from './Loaded';
import type { DayChoice } from './MonthCalendar';
import { Sheet } from './Sheet';

export const calendar = lazyModule(() => import('./MonthCalendar'));
const MonthCalendar = calendar.component('MonthCalendar');

/** A month to pick a day from. It closes once one is picked. */
export function DaySheet({ onClose, onChange, ...choice }: DayChoice & { onClose(): void }) {
  const { t } = useWords();
  return (
    <Sheet title={t('common.chooseDay')} onClose={onClose}>
      <Suspense fallback={<Skeleton />}>
        <MonthCalendar
          {...choice}
          onChange={(day) => {
            onChange(day);
            onClose();
          }}
        />
      </Suspense>
    </Sheet>
  );
}
