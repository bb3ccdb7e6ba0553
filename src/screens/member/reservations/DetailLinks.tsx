import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { useAnnounce } from '@/hooks/useAction';
import { useAddToCalendar } from '@/hooks/useAddToCalendar';
import { useWords } from '@/i18n/Words';

import type { DetailProps } from './placed';

export function DetailLinks({ reservation, charger, onOpen }: DetailProps) {
  const { status } = reservation;
  const { t } = useWords();
  const announce = useAnnounce();
  const calendar = useAddToCalendar(reservation, charger);
  if (status === 'cancelled' || status === 'no_show') return null;
  return (
    <Row wrap gap={0} style={styles.links}>
      {status === 'booked' && (
        <Button
          look="link"
          compact
          icon="calendar-outline"
          label={t('reservation.calendar.add')}
          pending={calendar.pending}
          onPress={() => calendar.run().then(announce)}
          style={styles.link}
        />
      )}
      <Button
        look="link"
        compact
        icon="flag-outline"
        label={t('trouble.report')}
        needsConnection
        onPress={() => onOpen('report')}
        style={styles.link}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center' },
  link: { maxWidth: '100%' },
});
