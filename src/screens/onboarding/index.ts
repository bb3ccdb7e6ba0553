export { JoinScreen } from './JoinScreen';
export { PickerScreen } from './PickerScreen';
export { RegisterCondominiumScreen } from './RegisterCondominiumScreen';
export { WaitingScreen } from './WaitingScreen';
