// Only Availability is in the first bundle. The rest loads once that is on screen.
import { calendar } from '@/components/DaySheet';
import { lazyModule } from '@/components/lazy';
import { sheetGestures } from '@/components/Sheet';
import { AvailabilityScreen } from '@/screens/member/availability/AvailabilityScreen';

const auth = lazyModule(() => import('@/screens/auth'));
const onboarding = lazyModule(() => import('@/screens/onboarding'));
const account = lazyModule(() => import('@/screens/account'));
const member = lazyModule(() => import('@/screens/member'));
const admin = lazyModule(() => import('@/screens/admin'));

/** A browser that goes offline cannot fetch them later. */
export function preloadScreens(): void {
  for (const part of [sheetGestures, member, account, onboarding, auth, admin, calendar]) {
    part.preload();
  }
}

export const SIGNED_OUT_SCREENS = {
  Welcome: auth.component('WelcomeScreen'),
  SignIn: auth.component('SignInScreen'),
  SignUp: auth.component('SignUpScreen'),
  EmailCode: auth.component('EmailCodeScreen'),
};

export const NAMELESS_SCREENS = { AskName: auth.component('AskNameScreen') };

export const ACCOUNT_SCREENS = {
  Picker: onboarding.component('PickerScreen'),
  Join: onboarding.component('JoinScreen'),
  Waiting: onboarding.component('WaitingScreen'),
  Register: onboarding.component('RegisterCondominiumScreen'),
  ConfirmEmail: auth.component('ConfirmEmailScreen'),
  Account: account.component('AccountScreen'),
  Inbox: account.component('InboxScreen'),
};

export const MEMBER_SCREENS = {
  Reservation: member.component('ReservationScreen'),
  Scanner: member.component('ScannerScreen'),
  Smart: member.component('SmartScreen'),
  Queue: member.component('QueueScreen'),
  HouseRules: member.component('HouseRulesScreen'),
};

export const ADMIN_SCREENS = {
  Member: admin.component('MemberScreen'),
  Charger: admin.component('ChargerScreen'),
  Rules: admin.component('RulesScreen'),
  CondominiumDetails: admin.component('CondominiumDetailsScreen'),
  Problems: admin.component('ProblemsScreen'),
  Activity: admin.component('ActivityScreen'),
  UsageReport: admin.component('UsageReportScreen'),
};

export const MEMBER_TABS = {
  Availability: AvailabilityScreen,
  Reservations: member.component('MyReservationsScreen'),
  History: member.component('HistoryScreen'),
  Profile: account.component('ProfileTab'),
};

export const ADMIN_TABS = {
  Overview: admin.component('OverviewScreen'),
  Schedule: admin.component('ScheduleScreen'),
  Chargers: admin.component('ChargersScreen'),
  Members: admin.component('MembersScreen'),
  Settings: admin.component('SettingsScreen'),
};
