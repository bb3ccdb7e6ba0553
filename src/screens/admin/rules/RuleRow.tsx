import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { Column, Row } from '@/components/Layout';
import { Txt } from '@/components/Txt';
import { space } from '@/theme';

const NAME_WIDTH = 110;
const STEPPER_WIDTH = 168;

interface RuleRowProps {
  label: string;
  limits?: string;
  stepper: ReactNode;
}

/** A rule's name and limits beside its stepper, or above it on a narrow screen. */
export function RuleRow({ label, limits, stepper, children }: PropsWithChildren<RuleRowProps>) {
  const { fontScale } = useWindowDimensions();
  return (
    <Column gap={2} style={styles.rule}>
      <Row wrap>
        <View style={[styles.name, { flexBasis: NAME_WIDTH * fontScale }]}>
          <Txt kind="strong">{label}</Txt>
          {limits !== undefined && <Txt kind="caption">{limits}</Txt>}
        </View>
        <View style={[styles.stepper, { flexBasis: STEPPER_WIDTH * fontScale }]}>{stepper}</View>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  rule: { paddingVertical: space[3] },
  name: { flexGrow: 100, flexShrink: 1 },
  stepper: { flexGrow: 1, flexShrink: 1 },
});
