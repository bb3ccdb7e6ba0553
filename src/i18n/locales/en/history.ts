export const history = {
  show: 'Show',
  filter: { all: 'All', completed: 'Completed', missed: 'Missed', cancelled: 'Cancelled' },
  flag: {
    cancelled: 'Cancelled',
    missed: 'No-show',
    excused: 'No-show, excused',
    timedOut: 'Closed automatically',
    over: '{{duration}} over',
  },
  addKwh: 'Add kWh',
  addKwhTo: 'Add kWh: {{when}}',
  bookAgain: 'Book again: {{when}}',
  none: {
    completed: 'No charges yet',
    completedHint: 'After you check out, each charge appears here with its actual times.',
    missed: 'No missed reservations',
    missedHint: 'Your neighbours can count on you.',
    cancelled: 'No cancellations',
    cancelledHint: 'If your plans change, cancel before the start. It never counts against you.',
  },
};

export const practices = {
  title: 'Practices',
  period: 'Last {{days}} days',
  onTime: 'On-time check-ins',
  overstay: 'Average overstay',
  kWh: 'kWh entered',
  hoursSince: 'Hours a week, since {{date}}',
  thisWeek: 'This week: {{hours}} h',
  spokenChart: 'Time at a charger, by the week starting on: {{weeks}}',
  tooLittle_one: 'Too little history so far. Your rate and tips appear after one more charge.',
  tooLittle_other:
    'Too little history so far. Your rate and tips appear after {{count}} more charges.',
  tip: {
    missed_one: 'You missed one reservation. Cancelling before the start never counts against you.',
    missed_other:
      'You missed {{count}} reservations. Cancelling before the start never counts against you.',
    noCheckOut_one: 'One charge had no check-out. Checking out frees the bay at once.',
    noCheckOut_other: '{{count}} charges had no check-out. Checking out frees the bay at once.',
    overstays:
      'You ran over {{count}} times, by {{duration}} on average. Book a little longer, or extend before the end.',
    arrivesLate:
      'You checked in late {{count}} times, by {{duration}} on average. A later start may suit you better.',
    leavesEarly:
      'You usually leave {{duration}} early. Booking {{enough}} would free time for neighbours.',
    noKwh_one: 'One charge has no kWh. Adding it keeps the building’s energy report accurate.',
    noKwh_other:
      '{{count}} charges have no kWh. Adding them keeps the building’s energy report accurate.',
    keepItUp: '{{count}} charges and none missed. Keep it up!',
  },
};
