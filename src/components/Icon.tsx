import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';

import { usePalette, type ColourName } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: ColourName;
}

/** Decoration only: whatever holds it carries the label. */
export const Icon = memo(function Icon({ name, size = 20, colour = 'heading' }: IconProps) {
  return <Ionicons name={name} size={size} color={usePalette()[colour]} aria-hidden />;
});
