// Only Availability is loaded at launch. The other screens load after it has rendered.
import { calendarModule } from '@/components/DaySheet';
import { createLazyModule, type RenderFallback } from '@/components/lazyModule';
import { dragModule } from '@/components/sheet/SheetPanel';
import { Launch } from '@/screens/common/Launch';
import { AvailabilityScreen } from '@/screens/member/availability/AvailabilityScreen';

const screensModule = createLazyModule(() => import('@/screens/lazyScreens'));

const renderLaunch: RenderFallback = (resource) => (
  <Launch waitingFor={resource.failed ? resource : undefined} />
);

const createScreen: typeof screensModule.createComponent = (exportName) =>
  screensModule.createComponent(exportName, renderLaunch);

/** Loads the lazy modules ahead of use, so that opening a screen shows no fallback. */
export function preloadScreens(): void {
  for (const { loadModule } of [dragModule, screensModule, calendarModule]) loadModule();
}

export const SIGNED_OUT_SCREENS = {
  Welcome: createScreen('WelcomeScreen'),
  SignIn: createScreen('SignInScreen'),
  SignUp: createScreen('SignUpScreen'),
  EmailCode: createScreen('EmailCodeScreen'),
};

export const NAMELESS_SCREENS = { AskName: createScreen('AskNameScreen') };

export const ACCOUNT_SCREENS = {
  Picker: createScreen('PickerScreen'),
  Join: createScreen('JoinScreen'),
  Waiting: createScreen('WaitingScreen'),
  Register: createScreen('RegisterCondominiumScreen'),
  ConfirmEmail: createScreen('ConfirmEmailScreen'),
  Account: createScreen('AccountScreen'),
  Inbox: createScreen('InboxScreen'),
};

export const MEMBER_SCREENS = {
  Reservation: createScreen('ReservationScreen'),
  Scanner: createScreen('ScannerScreen'),
  Smart: createScreen('SmartScreen'),
  Queue: createScreen('QueueScreen'),
  HouseRules: createScreen('HouseRulesScreen'),
};

export const ADMIN_SCREENS = {
  Member: createScreen('MemberScreen'),
  Charger: createScreen('ChargerScreen'),
  Rules: createScreen('RulesScreen'),
  CondominiumDetails: createScreen('CondominiumDetailsScreen'),
  Problems: createScreen('ProblemsScreen'),
  Activity: createScreen('ActivityScreen'),
  UsageReport: createScreen('UsageReportScreen'),
};

export const MEMBER_TABS = {
  Availability: AvailabilityScreen,
  Reservations: createScreen('MyReservationsScreen'),
  History: createScreen('HistoryScreen'),
  Profile: createScreen('ProfileTab'),
};

export const ADMIN_TABS = {
  Overview: createScreen('OverviewScreen'),
  Schedule: createScreen('ScheduleScreen'),
  Chargers: createScreen('ChargersScreen'),
  Members: createScreen('MembersScreen'),
  Settings: createScreen('SettingsScreen'),
};
