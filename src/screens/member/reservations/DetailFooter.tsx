import { StyleSheet } from 'react-native';

import { checkInOpensAt, isLive } from '@domain/booking/lifecycle';
import { phaseOf } from '@domain/booking/turn';
import { isCountedNoShow } from '@domain/reports/noShows';

import { Button, type ButtonProps } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Txt } from '@/components/Txt';
import { useBookAgain } from '@/hooks/useBookAgain';
import { useOpenReports } from '@/hooks/useTurn';
import { useWords } from '@/i18n/Words';
import { useNow } from '@/stores/clock';

import { OfflineScanButton } from './OfflineScanButton';
import type { DetailProps } from './placed';
import { useTurnAction } from './useTurnAction';

const Main = (button: ButtonProps) => <Button {...button} needsConnection style={styles.main} />;

const Side = (button: ButtonProps) => (
  <Button {...button} look="secondary" needsConnection style={styles.side} />
);

function LiveFooter({ reservation, onOpen }: DetailProps) {
  const { t, format } = useWords();
  const action = useTurnAction(reservation);
  const phase = phaseOf(reservation, useNow());
  if (reservation.status === 'active') {
    return (
      <Row wrap>
        {phase === 'charging' && (
          <Side label={t('extend.title')} onPress={() => onOpen('extend')} />
        )}
        <Main label={action.label} onPress={() => onOpen('checkOut')} />
      </Row>
    );
  }
  return (
    <>
      {phase === 'waiting' && (
        <Txt kind="small" centred>
          {format.failure({ reason: 'check_in_early', at: checkInOpensAt(reservation) })}
        </Txt>
      )}
      <Button {...action} disabled={phase === 'waiting'} needsConnection />
      {phase === 'checkIn' && <OfflineScanButton onPress={action.onPress} />}
    </>
  );
}

function EndedFooter({ reservation, onOpen }: DetailProps) {
  const { status, kWh } = reservation;
  const { t } = useWords();
  const bookAgain = useBookAgain();
  const isDisputed = useOpenReports(reservation).some(({ kind }) => kind === 'dispute');
  return (
    <Row wrap>
      {status === 'completed' && (
        <Side
          label={t(kWh === null ? 'energy.add' : 'energy.change')}
          onPress={() => onOpen('energy')}
        />
      )}
      {isCountedNoShow(reservation) && !isDisputed && (
        <Side label={t('trouble.dispute')} onPress={() => onOpen('dispute')} />
      )}
      <Main label={t('reservation.bookAgain')} onPress={() => bookAgain(reservation)} />
    </Row>
  );
}

export const DetailFooter = (props: DetailProps) =>
  isLive(props.reservation) ? <LiveFooter {...props} /> : <EndedFooter {...props} />;

const styles = StyleSheet.create({
  main: { flexGrow: 3, maxWidth: '100%' },
  side: { flexGrow: 1, maxWidth: '100%' },
});
