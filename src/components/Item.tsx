import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size, space, type ColourName } from '@/theme';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Txt } from './Txt';

interface ItemProps {
  title: string;
  detail?: string;
  titleColour?: ColourName;
  lead?: ReactNode;
  /** A tag or a value. It replaces the chevron of a row that can be tapped. */
  trail?: ReactNode;
  /** What `trail` says, for screen readers. */
  spokenTrail?: string;
  /** Buttons of their own, beside the row's tap area. They drop below it when room runs out. */
  actions?: ReactNode;
  /** Drawn under the detail. */
  children?: ReactNode;
  onPress?: () => void;
}

/** One row of a list. */
export function Item(props: ItemProps) {
  const { title, detail, lead, trail, actions, onPress } = props;
  const content = (
    <>
      {lead}
      <View style={styles.text}>
        <Txt kind="strong" colour={props.titleColour}>
          {title}
        </Txt>
        {Boolean(detail) && <Txt kind="small">{detail}</Txt>}
        {props.children}
      </View>
      {trail ?? (onPress && !actions && <Icon name="chevron-forward" size={18} colour="quiet" />)}
    </>
  );
  const style = [styles.row, Boolean(actions) && styles.besideActions];
  const label = [title, detail, props.spokenTrail].filter(Boolean).join(', ');
  const row = onPress ? (
    <Touchable label={label} onPress={() => onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
  if (!actions) return row;
  return (
    <View style={styles.withActions}>
      {row}
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[3],
    paddingVertical: space[3],
  },
  text: { flex: 1, minWidth: 0 },
  withActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space[2],
    paddingVertical: 10,
  },
  besideActions: { flexGrow: 1, flexShrink: 1, flexBasis: 170, paddingVertical: 0 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: space[2] },
});
