import { StyleSheet, View } from 'react-native';

import { NotLoaded } from '@/components/Loaded';
import { Mark } from '@/components/Mark';
import type { Resource } from '@/hooks/useLive';
import { useWords } from '@/i18n/Words';
import { useOffline } from '@/stores/connection';
import { space } from '@/theme';

/** The mark, while there is nothing else to show. */
export function Launch({ waitingFor }: { waitingFor?: Resource<unknown> }) {
  const { t } = useWords();
  const isOffline = useOffline();
  return (
    <View style={styles.screen}>
      {waitingFor && (waitingFor.failed || isOffline) ? (
        <NotLoaded resource={waitingFor} />
      ) : (
        <View role="progressbar" aria-label={t('common.loading')} style={styles.mark}>
          <Mark size={72} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', padding: space[4] },
  mark: { alignSelf: 'center' },
});
