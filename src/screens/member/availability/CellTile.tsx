import { memo } from 'react';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { useWords } from '@/i18n/Words';
import { corner, size, themed, type ColourName } from '@/theme';

/** `dimmed` is free time that is past or beyond the horizon. */
export type TileLook = 'free' | 'booked' | 'mine' | 'blocked' | 'dimmed';

const INK: Record<TileLook, ColourName | undefined> = {
  free: undefined,
  booked: 'quiet',
  mine: 'blue',
  blocked: 'quiet',
  dimmed: 'quiet',
};

interface CellTileProps {
  index: number;
  time: string;
  look: TileLook;
  /** Two tiles a line instead of four, for large text. */
  isWide: boolean;
  onPress(index: number): void;
}

/** Its props do not name the day, so a tile that looks the same tomorrow is not drawn again. */
export const CellTile = memo(function CellTile({
  index,
  time,
  look,
  isWide,
  onPress,
}: CellTileProps) {
  const { t } = useWords();
  const styles = useStyles();
  const state = look === 'dimmed' ? t('availability.unavailable') : t(`common.cell.${look}`);
  const isOpen = look === 'free' || look === 'mine';
  return (
    <Touchable
      label={`${time}, ${state}`}
      onPress={() => onPress(index)}
      style={[styles.tile, isWide && styles.wide, styles[look]]}
    >
      {look === 'mine' && <Icon name="checkmark" size={13} colour="blue" />}
      {look === 'blocked' && <Icon name="lock-closed" size={11} colour="quiet" />}
      <Txt
        kind={isOpen ? 'strong' : 'body'}
        colour={INK[look]}
        centred
        style={[styles.time, look === 'booked' && styles.struck]}
      >
        {time}
      </Txt>
    </Touchable>
  );
});

const useStyles = themed((palette) => ({
  tile: {
    flexBasis: '22%',
    flexGrow: 1,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: corner.tile,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  wide: { flexBasis: '45%' },
  free: { borderColor: palette.line },
  booked: { backgroundColor: palette.tileBooked },
  mine: { backgroundColor: palette.blueTint },
  blocked: { borderColor: palette.outline, borderStyle: 'dashed' },
  dimmed: { backgroundColor: palette.page },
  time: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
}));
