import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useMode } from '@/hooks/useMode';

import { CapsuleTabs } from './CapsuleTabs';
import type { TabParams } from './routes';
import { ScreenFrame } from './ScreenFrame';
import { ADMIN_TABS, MEMBER_TABS } from './screens';

const Tabs = createBottomTabNavigator<TabParams>();

export function HomeTabs() {
  const isBooking = useMode() === 'book';
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenFrame>{children}</ScreenFrame>}
      tabBar={(bar) => <CapsuleTabs {...bar} withScan={isBooking} />}
    >
      {Object.entries(isBooking ? MEMBER_TABS : ADMIN_TABS).map(([name, component]) => (
        <Tabs.Screen key={name} name={name as keyof TabParams} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
