// Only Availability is in the first bundle. The rest loads once that is on screen.
import { calendar } from '@/components/DaySheet';
import { lazyModule } from '@/components/lazy';
import { sheetGestures } from '@/components/sheet/SheetPanel';
import { AvailabilityScreen } from '@/screens/member/availability/AvailabilityScreen';

const later = lazyModule(() => import('@/screens/later'));

/** A browser that goes offline cannot fetch them later. */
export function preloadScreens(): void {
  for (const part of [sheetGestures, later, calendar]) part.preload();
}

export const SIGNED_OUT_SCREENS = {
  Welcome: later.component('WelcomeScreen'),
  SignIn: later.component('SignInScreen'),
  SignUp: later.component('SignUpScreen'),
  EmailCode: later.component('EmailCodeScreen'),
};

export const NAMELESS_SCREENS = { AskName: later.component('AskNameScreen') };

export const ACCOUNT_SCREENS = {
  Picker: later.component('PickerScreen'),
  Join: later.component('JoinScreen'),
  Waiting: later.component('WaitingScreen'),
  Register: later.component('RegisterCondominiumScreen'),
  ConfirmEmail: later.component('ConfirmEmailScreen'),
  Account: later.component('AccountScreen'),
  Inbox: later.component('InboxScreen'),
};

export const MEMBER_SCREENS = {
  Reservation: later.component('ReservationScreen'),
  Scanner: later.component('ScannerScreen'),
  Smart: later.component('SmartScreen'),
  Queue: later.component('QueueScreen'),
  HouseRules: later.component('HouseRulesScreen'),
};

export const ADMIN_SCREENS = {
  Member: later.component('MemberScreen'),
  Charger: later.component('ChargerScreen'),
  Rules: later.component('RulesScreen'),
  CondominiumDetails: later.component('CondominiumDetailsScreen'),
  Problems: later.component('ProblemsScreen'),
  Activity: later.component('ActivityScreen'),
  UsageReport: later.component('UsageReportScreen'),
};

export const MEMBER_TABS = {
  Availability: AvailabilityScreen,
  Reservations: later.component('MyReservationsScreen'),
  History: later.component('HistoryScreen'),
  Profile: later.component('ProfileTab'),
};

export const ADMIN_TABS = {
  Overview: later.component('OverviewScreen'),
  Schedule: later.component('ScheduleScreen'),
  Chargers: later.component('ChargersScreen'),
  Members: later.component('MembersScreen'),
  Settings: later.component('SettingsScreen'),
};
