import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/Layout';
import { RoundButton } from '@/components/RoundButton';
import { Shortcut } from '@/components/Shortcut';
import { useRefresh } from '@/hooks/useRefresh';
import { useWords } from '@/i18n/Words';
import { BlockNote, ZoneNote } from '@/screens/common/StandingNotes';
import { TurnsElsewhere } from '@/screens/member/reservations/TurnsElsewhere';
import { useOffline } from '@/stores/connection';
import { space } from '@/theme';

import { ChargerFilters } from './ChargerFilters';
import { Legend } from './Legend';
import { QueueShortcut } from './QueueShortcut';

/** What stands between the days and the chargers. None of it depends on the chosen day. */
export const GridTools = memo(function GridTools() {
  const navigation = useNavigation();
  const { t } = useWords();
  const { refreshing, onRefresh } = useRefresh();
  const isOffline = useOffline();
  return (
    <>
      <Column gap={2} style={styles.tools}>
        <TurnsElsewhere />
        <BlockNote />
        <Shortcut
          icon="sparkles"
          label={t('availability.smart')}
          hint={t('availability.smartHint')}
          disabled={isOffline}
          onPress={() => navigation.navigate('Smart')}
        />
        <QueueShortcut />
        <ChargerFilters />
        <ZoneNote />
      </Column>
      <Row gap={0}>
        <Legend />
        <RoundButton
          look="bare"
          icon="refresh"
          label={t('common.refresh')}
          pending={refreshing}
          onPress={onRefresh}
        />
      </Row>
    </>
  );
});

const styles = StyleSheet.create({ tools: { marginTop: space[3] } });
