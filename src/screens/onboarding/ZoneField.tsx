import { useState, type ComponentProps } from 'react';
import { View, useWindowDimensions } from 'react-native';

import { offsetLabel } from '@domain/time/labels';
import { zoneCity } from '@domain/time/zoneSearch';

import { Icon } from '@/components/Icon';
import { SearchInput, useInputStyles } from '@/components/Input';
import { createLazyModule } from '@/components/lazyModule';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { useWords } from '@/i18n/Words';
import { useNow } from '@/stores/clock';
import { space, themed } from '@/theme';

const ZoneList = createLazyModule(() => import('./ZoneList')).createComponent('ZoneList');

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
        <ZoneList {...list} search={search} />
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
  const [isChoosing, setChoosing] = useState(false);
  const shown = `${zoneCity(value)} (${offsetLabel(useNow(), value)})`;
  return (
    <View style={input.field}>
      <Txt kind="label">{t('field.timeZone')}</Txt>
      <Touchable
        label={`${t('field.timeZone')}, ${shown}`}
        disabled={locked}
        onPress={() => setChoosing(true)}
        style={[input.box, styles.box, locked && styles.locked]}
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
  locked: { borderColor: palette.line, backgroundColor: palette.inset },
  value: { flex: 1 },
}));
