import { useWords } from '@/i18n/Words';

import { createLazyModule } from './lazyModule';
import type { DayChoice } from './MonthCalendar';
import { Sheet } from './Sheet';

export const calendarModule = createLazyModule(() => import('./MonthCalendar'));
const MonthCalendar = calendarModule.createComponent('MonthCalendar');

/** A month to pick a day from. It closes once one is picked. */
export function DaySheet({ onClose, onChange, ...choice }: DayChoice & { onClose(): void }) {
  const { t } = useWords();
  return (
    <Sheet title={t('common.chooseDay')} onClose={onClose}>
      <MonthCalendar
        {...choice}
        onChange={(day) => {
          onChange(day);
          onClose();
        }}
      />
    </Sheet>
  );
}
