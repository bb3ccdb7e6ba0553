export const rules = {
  presets: 'Start from a preset',
  preset: { standard: 'Standard', overnight: 'Overnight', workplace: 'Workplace' },
  presetHint: {
    standard: 'Up to 4 hours, once a day, at any hour.',
    overnight: 'Up to 12 hours at night, and 4 by day.',
    workplace: 'Open 07:00 to 20:00, booked up to two weeks ahead.',
  },
};
