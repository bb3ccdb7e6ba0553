export const reports = {
  title: 'Usage report',
  none: 'No usage in this month',
  lastMonth: 'See last month',
  noneHint: 'A charge is counted once its driver has checked out.',

  entered: 'Entered by members',
  plusEstimate: 'Plus up to {{estimate}}, estimated',
  aboutEstimates:
    'Charges with no kWh entered are estimated as power × time. That is an upper bound: most cars take less.',
  aboutMonth: 'A charge counts in the month in which it started, from check-in to check-out.',
  aboutPrice:
    'Shares are worked out at {{rate}} per kWh and rounded one by one, so their sum may differ from the total by a few cents. Plugturn collects no payments.',
  printedAt: 'Printed on {{moment}}.',

  grouping: 'Grouping',
  by: { units: 'By unit', members: 'By member' },
  noUnit: 'No unit',
  total: 'Total',
  charges: 'Charges',
  hours: 'Hours',
  noShows: 'No-shows',
  enteredKwh: 'Entered kWh',
  estimatedKwh: 'Estimated kWh (upper bound)',
  costOf: {
    enteredKwh: 'Entered share ({{currency}})',
    estimatedKwh: 'Estimated share (upper bound, {{currency}})',
  },
  chargeCount_one: '{{count}} charge',
  chargeCount_other: '{{count}} charges',
  noShowCount_one: '{{count}} no-show',
  noShowCount_other: '{{count}} no-shows',

  price: 'Price per kWh',
  noPrice: 'Set one to see each unit’s share',
  pricePitch:
    'It gives each unit’s share of the electricity bill, in every month’s report. No money moves through Plugturn.',
  perKwh: 'per kWh',
  priceHint: 'Leave it empty to show energy only.',
  currencyHint: 'Three letters, such as BRL, EUR or USD.',
  priceSaved: 'Price saved',
  priceRemoved: 'Price removed',

  print: 'Print',
  exportCsv: 'Export CSV',
  fileName: { units: 'usage-by-unit-{{month}}', members: 'usage-by-member-{{month}}' },
};
