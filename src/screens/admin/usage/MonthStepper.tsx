import { dayOf, shiftMonth } from '@domain/time/zone';

import { useSpoken } from '@/components/Callout';
import { Row } from '@/components/Layout';
import { RoundButton } from '@/components/RoundButton';
import { Txt } from '@/components/Txt';
import { useBuilding } from '@/hooks/useBuilding';
import { useWords } from '@/i18n/Words';
import { corner, themed } from '@/theme';

/** From the month in which the condominium was registered to this one. */
export function MonthStepper({
  month,
  onChange,
}: {
  month: string;
  onChange(month: string): void;
}) {
  const { t, format, today } = useWords();
  const styles = useStyles();
  const { createdAt, timeZone } = useBuilding().condo;
  const monthLabel = format.day(`${month}-01`, 'month');
  useSpoken(monthLabel);
  return (
    <Row style={styles.track}>
      <RoundButton
        look="bare"
        icon="chevron-back"
        label={t('common.previousMonth')}
        disabled={dayOf(createdAt, timeZone).startsWith(month)}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <Txt kind="strong" centred aria-live="polite" style={styles.month}>
        {monthLabel}
      </Txt>
      <RoundButton
        look="bare"
        icon="chevron-forward"
        label={t('common.nextMonth')}
        disabled={today.startsWith(month)}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </Row>
  );
}

const useStyles = themed((palette) => ({
  track: { borderRadius: corner.control, backgroundColor: palette.inset },
  month: { flex: 1 },
}));
