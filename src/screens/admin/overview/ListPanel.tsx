import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Divided, Panel } from '@/components/Panel';
import { space } from '@/theme';

/** How many rows of one kind the overview shows. The rest are a tap away. */
export const ROWS_IN_PANEL = 3;

/** A titled panel of `Item` rows. */
export function ListPanel(props: PropsWithChildren<{ title: string; aside?: ReactNode }>) {
  return (
    <Panel {...props} role="group" aria-label={props.title} style={styles.panel}>
      <Divided>{props.children}</Divided>
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { gap: 0, paddingBottom: space[1] } });
