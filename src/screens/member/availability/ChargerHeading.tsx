import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SitedCharger } from '@domain/model/building';

import { Emblem } from '@/components/Emblem';
import { Icon } from '@/components/Icon';
import { Tag } from '@/components/Tag';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { useWords } from '@/i18n/Words';
import { size, space, type Tone } from '@/theme';

interface ChargerHeadingProps {
  charger: SitedCharger;
  status: string;
  tone: Tone;
  isOpen: boolean;
  onToggle(): void;
}

export const ChargerHeading = memo(function ChargerHeading(props: ChargerHeadingProps) {
  const { charger, status, tone, isOpen, onToggle } = props;
  const { format } = useWords();
  const detail = format.charger(charger);
  return (
    <Touchable
      label={`${charger.label}, ${detail}, ${status}`}
      aria-expanded={isOpen}
      onPress={onToggle}
      style={styles.heading}
    >
      <Emblem icon="flash" tone={tone === 'danger' ? 'neutral' : 'green'} />
      <View style={styles.text}>
        <View style={styles.line}>
          <Txt kind="strong" style={styles.label}>
            {charger.label}
          </Txt>
          <Tag label={status} tone={tone} />
        </View>
        <Txt kind="small">{detail}</Txt>
      </View>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} colour="quiet" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  heading: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space[2] },
  text: { flex: 1, minWidth: 0 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space[2] },
  label: { flexGrow: 1, flexShrink: 1 },
});
