import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Problem } from '@domain/model/building';

import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Row } from '@/components/Layout';
import { Panel } from '@/components/Panel';
import { useAnnounce, useCallable } from '@/hooks/useAction';
import { usePerson } from '@/hooks/usePerson';
import { useReservation } from '@/hooks/useReservations';
import { useWords } from '@/i18n/Words';
import { RemedySheet } from '@/screens/admin/schedule/RemedySheet';
import { ReservationItem } from '@/screens/admin/schedule/ReservationItem';
import { space } from '@/theme';

import { ProblemHeading } from './ProblemHeading';

/** An open problem, the reservation that it is about, and what can be done. */
export function ProblemCard({ problem }: { problem: Problem }) {
  const { id: problemId, kind, note, chargerId, reservationId } = problem;
  const navigation = useNavigation();
  const { t } = useWords();
  const { name } = usePerson(problem.userId);
  const reservation = useReservation(reservationId).data;
  const resolve = useCallable('resolveProblem');
  const announce = useAnnounce();
  const [isExcusing, setExcusing] = useState(false);
  const stopExcusing = () => setExcusing(false);

  return (
    <Panel style={styles.card}>
      <ProblemHeading problem={problem} />
      {note !== null && <Callout icon="chatbubble-outline" text={note} />}
      {reservation && <ReservationItem reservation={reservation} showsMember />}
      <Row wrap style={styles.remedies}>
        {kind === 'broken' && (
          <Button
            compact
            label={t('problems.closeCharger')}
            onPress={() => navigation.navigate('Charger', { chargerId })}
            style={styles.remedy}
          />
        )}
        {kind === 'dispute' && (
          <Button
            compact
            label={t('schedule.excuseNoShow.action')}
            disabled={resolve.pending}
            needsConnection
            onPress={() => setExcusing(true)}
            style={styles.remedy}
          />
        )}
        <Button
          compact
          look="secondary"
          label={t(kind === 'dispute' ? 'problems.uphold' : 'problems.resolve')}
          pending={resolve.pending}
          needsConnection
          onPress={async () =>
            announce(await resolve.run({ problemId }), t('problems.wasResolved'))
          }
          style={styles.remedy}
        />
      </Row>
      {isExcusing && (
        <RemedySheet
          remedy="excuseNoShow"
          reservationId={reservationId}
          name={name}
          onDone={stopExcusing}
          onClose={stopExcusing}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: space[1], marginBottom: space[3] },
  remedies: { marginTop: space[1] },
  remedy: { flexGrow: 1, flexShrink: 1 },
});
