import { View } from 'react-native';

import type { RulePreset } from '@domain/rules/presets';

import { Emblem } from '@/components/Emblem';
import { Icon, type IconName } from '@/components/Icon';
import { Item } from '@/components/Item';
import { Touchable } from '@/components/Touchable';
import { useWords } from '@/i18n/Words';
import { corner, space, themed } from '@/theme';

const PRESETS: [RulePreset, IconName][] = [
  ['standard', 'home'],
  ['overnight', 'moon'],
  ['workplace', 'briefcase'],
];

interface PresetChoiceProps {
  /** Null when the rules match no preset. */
  value: RulePreset | null;
  onChange(preset: RulePreset): void;
}

export function PresetChoice({ value, onChange }: PresetChoiceProps) {
  const { t } = useWords();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('rules.presets')} style={styles.list}>
      {PRESETS.map(([preset, icon]) => {
        const isChosen = preset === value;
        const title = t(`rules.preset.${preset}`);
        const detail = t(`rules.presetHint.${preset}`);
        return (
          <Touchable
            key={preset}
            role="radio"
            label={title}
            accessibilityHint={detail}
            aria-checked={isChosen}
            onPress={() => onChange(preset)}
            style={[styles.option, isChosen && styles.chosen]}
          >
            <Item
              lead={<Emblem icon={icon} tone={isChosen ? 'green' : 'neutral'} />}
              title={title}
              detail={detail}
              trail={
                <Icon
                  name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
                  size={24}
                  colour={isChosen ? 'action' : 'quiet'}
                />
              }
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themed((palette) => ({
  list: { gap: space[2] },
  option: {
    paddingHorizontal: space[3],
    borderRadius: corner.panel,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.action, boxShadow: `0 0 0 1px ${palette.action}` },
}));
