import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Divided, Panel } from '@/components/Panel';
import { space } from '@/theme';

const FEW = 3;

/** The first rows of a kind, and a link to the rest if there are more. */
export const firstFew = (rows: ReactElement[], linkLabel: string, seeAll: () => void) => [
  ...rows.slice(0, FEW),
  rows.length > FEW && <Button key="rest" look="link" label={linkLabel} onPress={seeAll} />,
];

/** A titled panel of `Item` rows. */
export function ListPanel(props: PropsWithChildren<{ title: string; aside?: ReactNode }>) {
  return (
    <Panel {...props} role="group" aria-label={props.title} style={styles.panel}>
      <Divided>{props.children}</Divided>
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { gap: 0, paddingBottom: space[1] } });
