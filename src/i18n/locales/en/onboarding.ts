export const picker = {
  title: 'Your condominiums',
  account: 'Your account',
  emptyTitle: 'You need an invite code',
  empty:
    'Ask your building’s administrator for it. If you look after the building, register it yourself.',
  current: 'Open now',
  section: { approved: 'Choose one to open', pending: 'Requests', refused: 'No access' },
  rejected: 'Your request was not approved.',
  removed: 'An administrator removed you.',
  mayAskAgain: 'You can ask to join again.',
  confirmTitle: 'Confirm your e-mail',
  confirmBody: 'It shows administrators that the address is yours.',
  confirm: 'Confirm',
};

export const join = {
  title: 'Join with code',
  typed: {
    heading: 'Enter your invite code',
    intro: 'It has {{length}} letters and digits. Your building’s administrator gives it out.',
  },
  invited: {
    heading: 'You are invited',
    intro: 'Your code is filled in. Ask to join, and an administrator will let you in.',
  },
  code: 'Invite code',
  unitHint: 'Your apartment, suite or company, so that the administrator knows who is asking.',
  shared: 'Administrators will see your name, e-mail, unit and plate. Other members will not.',
  submit: 'Ask to join',
};

export const waiting = {
  title: 'Your request',
  pendingTitle: 'Waiting for approval',
  pending: 'You asked to join {{name}}. You can close the app while you wait.',
  sent: 'Request sent',
  review: 'An administrator reviews it',
  reviewDetail: 'They have been told that you asked.',
  book: 'You book your first charge',
  bookDetail: 'This screen moves on by itself.',
  rejectedTitle: 'Your request was not approved',
  rejected: 'If that seems wrong, talk to the administrator of {{name}}.',
  toPicker: 'See your condominiums',
  withdraw: 'Withdraw request',
  withdrawShort: 'Withdraw',
  withdrawFrom: 'Withdraw your request to {{name}}',
  withdrawTitle: 'Withdraw your request?',
  withdrawBody:
    'The administrator of {{name}} will no longer see it. To ask again, you will need the invite code.',
  keep: 'Keep waiting',
  withdrawn: 'Request withdrawn',
  approved: 'Welcome to {{name}}',
};

export const register = {
  title: 'Register a condominium',
  screenTitle: 'Register condominium',
  heading: 'Set up your building',
  intro: 'You become its administrator. Next, you add the chargers and invite your neighbours.',
  type: 'Type',
  types: { residential: 'Residential', commercial: 'Commercial' },
  submit: 'Register condominium',
  done: '{{name}} is registered',
};

export const zone = {
  hint: 'Reservations follow this clock. It is fixed after the first one.',
  search: 'Search by city or country',
  chosen: '{{offset}}, chosen',
  noneTitle: 'No time zone matches',
  none: 'Try your country, or the nearest large city.',
};
