import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { QueueWish } from '@domain/booking/queue';

type MemberTabParams = {
  Availability: undefined;
  Reservations: undefined;
  History: undefined;
  Profile: undefined;
};

export type AdminTabParams = {
  Overview: undefined;
  Schedule: { chargerId?: string; status?: 'no_show' } | undefined;
  Chargers: undefined;
  Members: undefined;
  Settings: undefined;
};

export type TabParams = MemberTabParams & AdminTabParams;

export type RouteParams = {
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  EmailCode: { purpose: 'signIn' | 'reset'; email?: string };
  AskName: undefined;

  Picker: undefined;
  Join: { code: string } | undefined;
  Waiting: { condoId: string };
  Register: undefined;
  ConfirmEmail: undefined;
  Account: undefined;
  Inbox: undefined;

  Home: NavigatorScreenParams<TabParams> | undefined;
  Reservation: { reservationId: string; sheet?: 'checkOut' };
  /** With `moveTo`, the scan confirms a move of the reservation to that charger. */
  Scanner: { reservationId: string; moveTo?: string } | undefined;
  Smart: undefined;
  Queue: { wish: QueueWish } | undefined;
  HouseRules: undefined;

  Member: { userId: string };
  Charger: { chargerId: string };
  Rules: undefined;
  CondominiumDetails: undefined;
  Problems: undefined;
  Activity: undefined;
  UsageReport: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export type Destination = {
  [Name in keyof RouteParams]: { name: Name; params?: RouteParams[Name] };
}[keyof RouteParams];

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- how the library is told our routes
    interface RootParamList extends RouteParams {}
  }
}
