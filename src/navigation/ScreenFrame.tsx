import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

import { SheetHost } from '@/components/sheet/SheetHost';

/** Hosts a screen's sheets, and removes an unfocused screen from a browser's tab order. */
export function ScreenFrame({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  const isHidden = !isFocused && Platform.OS === 'web';
  return (
    <View style={[styles.frame, isHidden && styles.hidden]}>
      <SheetHost isInFront={isFocused}>{children}</SheetHost>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  // Unlike `display`, this keeps the layout, so lists need not measure themselves again.
  hidden: { visibility: 'hidden' } as ViewStyle,
});
