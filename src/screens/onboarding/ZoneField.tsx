import { Suspense, useState, type ComponentProps } from 'react';
import { View, useWindowDimensions } from 'react-native';

import { offsetLabel } from '@domain/time/labels';
import { zoneCity } from '@domain/time/zoneSearch';

import { Icon } from '@/components/Icon';
import { SearchInput, useInputStyles } from '@/components/Input';
import { lazyModule } from '@/components/lazy';
import { Skeleton } from '@/components/Loaded';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { useWords } from '@/i18n/Words';
import { useNow } from '@/stores/clock';
import { useOffline } from '@/stores/connection';
import { space, themed } from '@/theme';

const ZoneList = lazyModule(() => import('./ZoneList')).component('ZoneList');

type ZoneSheetProps = Omit<ComponentProps<typeof ZoneList>, 'search'> & { onClose(): void };

function ZoneSheet({ onClose, ...list }: ZoneSheetProps) {
  const { t } = useWords();
  const { height } = useWindowDimensions();
  const [search, setSearch] = useState('');
  return (
    <Sheet title={t('field.timeZone')} onClose={onClose}>
      <SearchInput label={t('zone.search')} value={search} onChangeText={setSearch} />
      {/* At full height, so that the search box stays put as the matches thin out. */}
      <View style={{ minHeight: height }}>
        <Suspense fallback={<Skeleton />}>
          <ZoneList {...list} search={search} />
        </Suspense>
      </View>
    </Sheet>
  );
}

interface ZoneFieldProps {
  value: string;
  error?: string;
  locked?: boolean;
  onChange(timeZone: string): void;
}

export function ZoneField({ value, error, locked, onChange }: ZoneFieldProps) {
  const { t } = useWords();
  const styles = useStyles();
  const input = useInputStyles();
  // Offline, a browser could not fetch the list.
  const isFixed = useOffline() || locked;
  const [isChoosing, setChoosing] = useState(false);
  const shown = `${zoneCity(value)} (${offsetLabel(useNow(), value)})`;
  return (
    <View style={input.field}>
      <Txt kind="label">{t('field.timeZone')}</Txt>
      <Touchable
        label={`${t('field.timeZone')}, ${shown}`}
        disabled={isFixed}
        onPress={() => setChoosing(true)}
        style={[input.box, styles.box, isFixed && styles.fixed]}
      >
        <Icon name="globe-outline" size={18} colour="quiet" />
        <Txt colour="heading" style={styles.value}>
          {shown}
        </Txt>
        <Icon name={locked ? 'lock-closed-outline' : 'chevron-down'} size={18} colour="quiet" />
      </Touchable>
      <Txt kind="small" colour={error ? 'danger' : 'quiet'} role={error ? 'alert' : undefined}>
        {error ?? t(locked ? 'failure.zone_fixed' : 'zone.hint')}
      </Txt>
      {isChoosing && (
        <ZoneSheet
          current={value}
          onChoose={(timeZone) => {
            onChange(timeZone);
            setChoosing(false);
          }}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({
  box: { paddingRight: space[3] },
  fixed: { borderColor: palette.line, backgroundColor: palette.inset },
  value: { flex: 1 },
}));
