import { useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { SECOND } from '@domain/time/units';

import { hideToast, useToast } from '@/stores/toast';
import { size, space } from '@/theme';

import { useSpoken } from './Callout';
import { ToastCard, getToastLabel } from './ToastCard';

const DURATIONS = { done: 3 * SECOND, notice: 6 * SECOND, failed: 6 * SECOND };

const useModalHostCount = create(() => 0);

/** Renders the toast above the tab bar, the footers and the keyboard, for `DURATIONS[kind]`. */
export function ToastHost() {
  const { toast } = useToast();
  const isCoveredByModal = useModalHostCount((count) => count > 0);
  const marginBottom = useSafeAreaInsets().bottom + size.tabBar + space[8];
  useSpoken(toast ? getToastLabel(toast) : undefined);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, DURATIONS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.overlay, styles.alignBottom]}>
      <View role="status" style={[styles.region, { marginBottom }]}>
        {toast && !isCoveredByModal && <ToastCard toast={toast} />}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A modal is a separate window that covers `ToastHost`, so it renders the toast itself. */
export function ModalToastHost() {
  const { toast } = useToast();
  const marginTop = useSafeAreaInsets().top + space[2];

  useEffect(() => {
    useModalHostCount.setState((count) => count + 1);
    return () => useModalHostCount.setState((count) => count - 1);
  }, []);

  return (
    <View role="status" style={[styles.overlay, styles.region, { marginTop }]}>
      {toast && <ToastCard toast={toast} />}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  alignBottom: { justifyContent: 'flex-end' },
  region: { alignItems: 'center', paddingHorizontal: space[4], pointerEvents: 'box-none' },
});
