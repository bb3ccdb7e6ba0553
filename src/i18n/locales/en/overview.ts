export const overview = {
  bookedToday: 'Booked today',
  inQueue: 'In the queue',
  noShows: 'No-shows',

  needsYou: 'Needs you',
  allClear: 'Nothing needs you right now.',
  needsFailed: 'Requests and problems could not be loaded.',
  allRequests: 'See all requests',
  allProblems: 'See all problems',

  occupancy: 'Today’s occupancy',
  booked: '{{share}} booked',
  closesAt: 'Closes at {{time}}',
  turn: {
    none: 'No reservations ahead today',
    next: 'Next: {{name}}, at {{start}}',
    awaited: 'Waiting for {{name}} to check in',
    on: '{{name}}, until {{end}}',
    over: '{{name}} was due to leave at {{end}}',
  },
  allChargers: 'Show all {{total}} chargers',
  fewerChargers: 'Show fewer',

  place: 'No. {{position}}',
  hasOffer: 'Has an offer',
  latestStart: 'Latest start: {{when}}',
  wholeQueue: 'See the whole queue',
  noQueue: 'Nobody is waiting',
  noQueueHint: 'Members who find nothing free can queue, and are offered time as it frees up.',

  lastDays: 'Last {{days}} days',
  allNoShows: 'See all no-shows',
};

export const setUp = {
  title: 'Get your garage ready',
  pitch: 'Four steps, and your neighbours can book.',
  progress: '{{done}} of {{total}} done',
  step: {
    charger: 'Add a charger',
    rules: 'Choose the rules',
    posters: 'Print the QR posters',
    neighbours: 'Invite your neighbours',
  },
  hint: {
    charger: 'Its location, connector and power.',
    rules: 'Standard, Overnight or Workplace.',
    posters: 'Drivers scan them to check in.',
    neighbours: 'Share the code, then approve them.',
  },
  rulesLater:
    'Start from the one that fits your building. You can change any rule later, in Settings.',
  useRules: 'Use these rules',
  rulesApplied: 'The rules are set',
};

export const demand = {
  title: 'Demand',
  lastWeeks: 'Last {{weeks}} weeks',
  pitch: 'See which hours of the week fill up, and whether the building needs another charger.',
  show: 'Show demand',
  verdict: {
    tooEarly: 'Too early to tell',
    enough: 'You have enough chargers',
    busy: 'No need for another charger yet',
    short: 'The building needs another charger',
  },
  because: {
    tooEarly: 'Nothing has filled up so far, but it takes a month of regular use to be sure.',
    enough: 'There is usually room, even at peak time.',
    busy: 'Some hours are tight, but most of the week has room. Look again next month.',
    short: 'Members regularly find no charger free when they want one.',
  },
  quiet: 'Quiet',
  full: 'Full',
  spokenPeak: '{{weekday}} is busiest at {{time}}, with {{share}} booked.',
  spokenQuiet: '{{weekday}} had no reservations.',
  reservations: 'Reservations',
  fullHours: 'Full hours',
  unmetWishes: 'Turned away',
};

export const problems = {
  title: 'Problems',
  kind: {
    broken: '{{charger}} is not working',
    occupied: '{{charger}} was found occupied',
    no_signal: 'No signal at {{charger}}',
    dispute: 'No-show disputed at {{charger}}',
  },
  closeCharger: 'Close the charger',
  resolve: 'Mark resolved',
  uphold: 'Keep the no-show',
  wasResolved: 'Marked as resolved',
  resolved: 'Resolved',
  none: 'No open problems',
  noneHint: 'When a member reports a charger or disputes a no-show, it appears here.',
};

export const activity = {
  title: 'Activity log',
  none: 'Nothing logged yet',
  noneHint: 'Whatever an administrator approves, changes or cancels is kept here for a year.',
  did: {
    member_approved: '{{actor}} approved {{member}}',
    member_rejected: '{{actor}} rejected the request from {{member}}',
    member_removed: '{{actor}} removed {{member}}',
    admin_appointed: '{{actor}} made {{member}} an administrator',
    unit_changed: '{{actor}} changed the unit of {{member}}',
    admin_stepped_down: '{{actor}} stepped down as administrator',
    admin_dismissed: '{{actor}} took the administrator role from {{member}}',
    invite_code_replaced: '{{actor}} replaced the invite code',
    details_changed: '{{actor}} changed the condominium’s details',
    price_changed: '{{actor}} changed the price per kWh',
    rules_changed: '{{actor}} changed the rules',
    station_added: '{{actor}} added the station {{label}}',
    station_changed: '{{actor}} edited the station {{label}}',
    station_deactivated: '{{actor}} deactivated the station {{label}}',
    station_reactivated: '{{actor}} reactivated the station {{label}}',
    charger_added: '{{actor}} added the charger {{label}}',
    charger_changed: '{{actor}} edited the charger {{label}}',
    charger_deactivated: '{{actor}} deactivated {{label}}',
    charger_reactivated: '{{actor}} reactivated {{label}}',
    charger_code_replaced: '{{actor}} replaced the code of {{label}}',
    charger_closed: '{{actor}} closed {{label}} for a period',
    charger_reopened: '{{actor}} reopened {{label}}',
    reservation_cancelled: '{{actor}} cancelled {{member}}’s reservation at {{label}}',
    reservation_ended: '{{actor}} ended {{member}}’s reservation at {{label}}',
    no_show_excused: '{{actor}} excused {{member}}’s no-show at {{label}}',
    block_lifted: '{{actor}} lifted the block on {{member}}',
    problem_resolved: '{{actor}} resolved {{member}}’s report about {{label}}',
  },
};
