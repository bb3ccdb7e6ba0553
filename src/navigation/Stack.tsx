import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import type { RouteParams, ScreenProps } from './routes';
import { ScreenFrame } from './ScreenFrame';

export const Stack = createNativeStackNavigator<RouteParams>();

export const STACK_LOOK = {
  screenOptions: { headerShown: false },
  screenLayout: ({ children }: { children: ReactElement }) => <ScreenFrame>{children}</ScreenFrame>,
};

type Screens = { [Name in keyof RouteParams]?: ComponentType<ScreenProps<Name>> };

export const routesFor = (screens: Screens) =>
  Object.entries(screens).map(([name, component]) => (
    <Stack.Screen
      key={name}
      name={name as keyof RouteParams}
      component={component as ComponentType}
    />
  ));
