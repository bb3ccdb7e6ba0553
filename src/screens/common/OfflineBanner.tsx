import { View } from 'react-native';

import type { Instant } from '@domain/time/units';

import { useSpoken } from '@/components/Callout';
import { Icon } from '@/components/Icon';
import { Txt } from '@/components/Txt';
import { useWords } from '@/i18n/Words';
import { useNow } from '@/stores/clock';
import { useOffline } from '@/stores/connection';
import { corner, space, themed } from '@/theme';

export interface Freshness {
  /** When what the screen shows was last known to be current. */
  syncedAt?: Instant | null;
}

function Banner({ syncedAt }: Freshness) {
  const { t, format } = useWords();
  const styles = useStyles();
  const now = useNow();
  useSpoken(t('common.offline'));
  return (
    <View role="alert" style={styles.banner}>
      <Icon name="cloud-offline" size={18} colour="warning" />
      <Txt kind="label" colour="warning">
        {t('common.offline')}
      </Txt>
      {syncedAt ? (
        <Txt kind="small" colour="warning">
          {t('common.savedAgo', { age: format.ago(syncedAt, now) })}
        </Txt>
      ) : null}
    </View>
  );
}

export const OfflineBanner = (props: Freshness) => useOffline() && <Banner {...props} />;

const useStyles = themed((palette) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space[2],
    marginHorizontal: space[4],
    marginBottom: space[3],
    paddingHorizontal: space[3],
    paddingVertical: space[2],
    borderRadius: corner.control,
    backgroundColor: palette.warningTint,
  },
}));
