import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View, useWindowDimensions } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { useWords } from '@/i18n/Words';
import { corner, shadow, size, space, themed } from '@/theme';

import type { TabParams } from './routes';

const ICONS = {
  Availability: 'calendar',
  Reservations: 'time',
  History: 'stats-chart',
  Profile: 'person',
  Overview: 'grid',
  Schedule: 'calendar',
  Chargers: 'flash',
  Members: 'people',
  Settings: 'options',
} as const satisfies Record<keyof TabParams, IconName>;

const DISC = 56;

const useIsNarrow = () => useWindowDimensions().width < 360;

function TabLabel({ text, isActive }: { text: string; isActive?: boolean }) {
  const styles = useStyles();
  return (
    <Txt
      kind="caption"
      colour={isActive ? 'green' : 'quiet'}
      allowFontScaling={false}
      style={useIsNarrow() && styles.tight}
    >
      {text}
    </Txt>
  );
}

/** The raised disc opens the scanner over the tabs, so it is a button and not a tab. */
function ScanDisc({ onPress }: { onPress(): void }) {
  const { t } = useWords();
  const styles = useStyles();
  return (
    <Touchable label={t('common.tab.Scan')} onPress={onPress} style={styles.scan}>
      <View style={styles.disc}>
        <Icon name="scan" size={26} colour="onAction" />
      </View>
      <TabLabel text={t('common.tab.Scan')} />
    </Touchable>
  );
}

export function CapsuleTabs(props: BottomTabBarProps & { withScan: boolean }) {
  const { state, navigation, insets, withScan } = props;
  const { t } = useWords();
  const styles = useStyles();
  const margin = useIsNarrow() ? space[1] : space[4];

  const tabs = state.routes.map((route, index) => {
    const name = route.name as keyof TabParams;
    const label = t(`common.tab.${name}`);
    const isActive = index === state.index;
    const open = () => {
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!isActive) navigation.navigate(name);
    };
    return (
      <Touchable
        key={route.key}
        role="tab"
        label={label}
        aria-selected={isActive}
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={label}
        onPress={open}
        style={styles.tab}
      >
        <View style={[styles.icon, isActive && styles.activeIcon]}>
          <Icon
            name={isActive ? ICONS[name] : `${ICONS[name]}-outline`}
            size={22}
            colour={isActive ? 'green' : 'quiet'}
          />
        </View>
        <TabLabel text={label} isActive={isActive} />
      </Touchable>
    );
  });
  if (withScan) tabs.splice(tabs.length / 2, 0, <View key="scan" style={styles.scanRoom} />);

  return (
    <View
      style={[
        styles.dock,
        { left: margin, right: margin, bottom: Math.max(insets.bottom, space[3]) },
      ]}
    >
      <View role="tablist" style={styles.capsule}>
        {tabs}
      </View>
      {withScan && <ScanDisc onPress={() => navigation.navigate('Scanner')} />}
    </View>
  );
}

const useStyles = themed((palette) => ({
  // Tall enough to hold the disc: Android ignores touches outside a view's parent.
  dock: { position: 'absolute', paddingTop: space[4], pointerEvents: 'box-none' },
  capsule: {
    height: size.tabBar,
    flexDirection: 'row',
    paddingHorizontal: space[1],
    borderRadius: 30,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
    boxShadow: shadow.floating,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  icon: { paddingHorizontal: 11, paddingVertical: space[1], borderRadius: corner.control },
  tight: { letterSpacing: -0.4 },
  activeIcon: { backgroundColor: palette.greenTint },
  scanRoom: { width: DISC },
  scan: { position: 'absolute', top: 0, alignSelf: 'center', alignItems: 'center', gap: 2.5 },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    backgroundColor: palette.action,
    boxShadow: shadow.glow,
  },
}));
