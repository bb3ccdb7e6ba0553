import { useMemo, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Scroller } from '@/components/Scroller';
import { OfferCard } from '@/screens/member/queue/OfferCard';
import { size, space } from '@/theme';

import { OfflineBanner, type Freshness } from './OfflineBanner';
import { TabHeader } from './TabHeader';

interface TabLayout extends Freshness {
  title?: string;
  /** The child is a list that scrolls by itself, padded with `useTabPadding`. */
  holdsList?: boolean;
}

/** Lets the end of a tab's content scroll clear of the floating bar. */
export function useTabPadding() {
  const { bottom } = useSafeAreaInsets();
  return useMemo(
    () => ({ paddingHorizontal: space[4], paddingBottom: bottom + size.tabBar + size.touch }),
    [bottom],
  );
}

export function TabScreen({ title, holdsList, syncedAt, children }: PropsWithChildren<TabLayout>) {
  const { top } = useSafeAreaInsets();
  const padding = useTabPadding();
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <TabHeader title={title} />
      <OfflineBanner syncedAt={syncedAt} />
      <OfferCard />
      {holdsList ? (
        children
      ) : (
        <Scroller contentContainerStyle={[styles.content, padding]}>{children}</Scroller>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 }, content: { gap: space[3] } });
