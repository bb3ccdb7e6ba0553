import { memo } from 'react';

import { Switcher } from '@/components/Switcher';
import { useWords } from '@/i18n/Words';

import { QUARTERS, type Quarter } from './quarters';

interface QuarterSwitcherProps {
  value: Quarter;
  onChange(quarter: Quarter): void;
}

export const QuarterSwitcher = memo(function QuarterSwitcher(props: QuarterSwitcherProps) {
  const { t } = useWords();
  const options = QUARTERS.map((value) => ({ value, label: t(`availability.quarter.${value}`) }));
  return <Switcher label={t('availability.partOfDay')} options={options} {...props} />;
});
