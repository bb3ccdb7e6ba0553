export const inbox = {
  empty: 'No notifications yet',
  emptyHint: 'Reminders, queue offers and news from your condominium will arrive here.',
  chooseNotices: 'Choose what reaches you',
  unread: 'unread',
  markOne: 'Mark as read: {{title}}',
  markAll: 'Mark all as read',
  allRead: 'You are all caught up',
  noLongerMember: 'You are no longer a member of that condominium.',
  noLongerAdmin: 'You are no longer an administrator of that condominium.',
  permission: {
    invitation: 'Get a reminder before your turn, even with no signal.',
    allow: 'Turn on',
    denied: 'Notifications are off',
    deniedOnPhone: 'Notices still reach your inbox, but this phone cannot remind you of your turn.',
    deniedInBrowser:
      'Notices still reach your inbox. To allow notifications, open the site settings beside the address bar.',
    exact: 'Ring on time',
    exactHint: 'Allow “Alarms & reminders”, or Android may delay them.',
    openSettings: 'Open settings',
  },
};
