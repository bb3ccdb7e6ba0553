export { InboxScreen } from './inbox/InboxScreen';
export { AccountScreen } from './profile/AccountScreen';
export { ProfileTab } from './profile/ProfileTab';
