export { HistoryScreen } from './history/HistoryScreen';
export { QueueScreen } from './queue/QueueScreen';
export { MyReservationsScreen } from './reservations/MyReservationsScreen';
export { ReservationScreen } from './reservations/ReservationScreen';
export { HouseRulesScreen } from './rules/HouseRulesScreen';
export { ScannerScreen } from './scan/ScannerScreen';
export { SmartScreen } from './smart/SmartScreen';
