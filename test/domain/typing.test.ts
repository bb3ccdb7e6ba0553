import * as v from 'valibot';

import * as field from '@domain/contract/fields';
import { requests } from '@domain/contract/requests';
import { RULE_PRESETS } from '@domain/rules/presets';
import { inviteCodeIn } from '@domain/text/codes';
import { fold } from '@domain/text/typing';

function read(schema, typed) {
  const result = v.safeParse(v.object({ value: schema }), { value: typed });
  return result.success ? result.output.value : field.refusalFor(result.issues[0]);
}
const refusal = (reason, limit) => ({ reason, field: 'value', limit });
const kWh = requests.checkOut.entries.kWh;

test.each([
  [' A@Example.com ', field.email, 'a@example.com'],
  ["o'brien+ev@example.com", field.email, "o'brien+ev@example.com"],
  ['ana@gmail', field.email, refusal('email_invalid')],
  ['a@example.com, b@example.com', field.email, refusal('email_invalid')],
  [' abcd-23 45 ', field.code(8), 'ABCD2345'],
  ['abcd–2345', field.code(8), 'ABCD2345'],
  ['abc', field.code(8), refusal('field_length', 8)],
  ['7,4', field.powerKw, 7.4],
  [' 7.4 ', field.powerKw, 7.4],
  ['', field.powerKw, refusal('field_not_number')],
  ['1e2', field.powerKw, refusal('field_not_number')],
  ['1.000,5', field.powerKw, refusal('field_not_number')],
  ['0', field.powerKw, refusal('field_not_above', 0)],
  [400.1, field.powerKw, refusal('field_too_high', 400)],
  ['  ', kWh, null],
  ['0', kWh, 0],
  ['-1', kWh, refusal('field_too_low', 0)],
  [301, kWh, refusal('field_too_high', 300)],
  ['Ana 🚗', field.name, 'Ana 🚗'],
  ['Ana 🚗'.slice(0, -1), field.name, refusal('field_invalid')],
  ['   ', field.name, refusal('field_required')],
  ['x'.repeat(81), field.name, refusal('field_too_long', 80)],
  [' abc1d23 ', field.plate, 'ABC1D23'],
  [50, field.durationMin, refusal('field_step', 15)],
  ['08:10', field.clockTime, refusal('field_off_grid')],
  ['24:00', field.clockTime, refusal('field_invalid')],
])('%j is read cleanly, or refused with its cause', (typed, schema, expected) => {
  expect(read(schema, typed)).toEqual(expected);
});

test('search ignores case and accents', () => {
  expect(fold(' JOÃO Conceição ')).toBe('joao conceicao');
});

test.each(Object.entries(RULE_PRESETS))('the %s preset is within the limits', (_, rules) => {
  expect(read(requests.updateRules.entries.rules, rules)).toEqual(rules);
});

test.each([
  ['plugturn://join/K7WM2345', 'K7WM2345'],
  ['https://plugturn.example/join/k7wm-2345/?from=mail', 'K7WM2345'],
  ['exp://127.0.0.1:8081/--/join/K7WM2345', 'K7WM2345'],
  ['Join us at plugturn://join/K7WM2345. See you!', 'K7WM2345'],
  ['plugturn://join/K7WM234', null],
  ['plugturn://join/K7WM23456', null],
  ['https://plugturn.example/', null],
])('the invite code in %s is %s', (text, code) => {
  expect(inviteCodeIn(text)).toBe(code);
});
