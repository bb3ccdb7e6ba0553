import { useIsFocused } from '@react-navigation/native';
import { Suspense, type PropsWithChildren } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { SheetHost } from '@/components/sheet/SheetHost';
import { Launch } from '@/screens/shared/Launch';

/** Waits for a screen's code, and keeps a covered screen out of a browser's tab order. */
export function ScreenFrame({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  const isHidden = !isFocused && Platform.OS === 'web';
  return (
    <View style={isHidden ? styles.hidden : styles.shown}>
      <SheetHost isInFront={isFocused}>
        <Suspense fallback={<Launch />}>{children}</Suspense>
      </SheetHost>
    </View>
  );
}

const styles = StyleSheet.create({ shown: { flex: 1 }, hidden: { display: 'none' } });
