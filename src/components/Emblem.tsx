import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, usePalette, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

type EmblemProps = ({ icon: IconName } | { initialsOf: string }) & { tone?: Tone; size?: number };

function initials(name: string): string {
  const words = name.trim().split(/\s+/);
  const ends = words.length > 1 ? [words[0], words.at(-1)] : words;
  return ends.map((word = '') => [...word][0]?.toUpperCase()).join('');
}

/** The tinted tile that leads a row: an icon, or a person's initials. */
export const Emblem = memo(function Emblem({ tone = 'green', size = 40, ...content }: EmblemProps) {
  const backgroundColor = usePalette()[`${tone}Tint`];
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      {'icon' in content ? (
        <Icon name={content.icon} size={size / 2} colour={tone} />
      ) : (
        <Txt kind={size > 48 ? 'heading' : 'strong'} colour={tone} allowFontScaling={false}>
          {initials(content.initialsOf)}
        </Txt>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.control },
});
