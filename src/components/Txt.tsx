import { memo } from 'react';
import { Text, type TextProps } from 'react-native';

import { textStyles, themed, usePalette, type ColourName } from '@/theme';

export type TextKind = keyof typeof textStyles;

interface TxtProps extends TextProps {
  kind?: TextKind;
  colour?: ColourName;
  centred?: boolean;
  /** Gives every digit one width, so that times line up and countdowns stand still. */
  tabular?: boolean;
}

export const Txt = memo(function Txt({
  kind = 'body',
  colour,
  centred,
  tabular,
  style,
  ...text
}: TxtProps) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...text}
      style={[
        styles[kind],
        centred && styles.centred,
        tabular && styles.tabular,
        colour && { color: palette[colour] },
        style,
      ]}
    />
  );
});

const useStyles = themed((palette) => ({
  display: { ...textStyles.display, color: palette.heading },
  title: { ...textStyles.title, color: palette.heading },
  heading: { ...textStyles.heading, color: palette.heading },
  strong: { ...textStyles.strong, color: palette.heading },
  body: { ...textStyles.body, color: palette.body },
  label: { ...textStyles.label, color: palette.heading },
  small: { ...textStyles.small, color: palette.quiet },
  caption: { ...textStyles.caption, color: palette.quiet },
  overline: { ...textStyles.overline, color: palette.quiet },
  centred: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
}));
