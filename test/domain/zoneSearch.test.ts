import ZONE_GROUPS from '@vvo/tzdb/raw-time-zones.json';

import { searchZones } from '@domain/time/zoneSearch';

const zonesFor = (typed: string, current = 'Europe/London') =>
  searchZones(ZONE_GROUPS, typed, current).map(({ timeZone }) => timeZone);

test.each([
  [' SÃO paulo ', 'America/Sao_Paulo'],
  ['cuiaba', 'America/Cuiaba'],
  ['Rio de Janeiro', 'America/Sao_Paulo'],
  ['portugal', 'Europe/Lisbon'],
  ['America/New_York', 'America/New_York'],
])('“%s” finds %s first', (typed, timeZone) => {
  expect(zonesFor(typed)[0]).toBe(timeZone);
});

test('a place that does not exist finds nothing', () => {
  expect(zonesFor('Atlantis')).toEqual([]);
});

test('before anything is typed, the current zone leads and its country follows', () => {
  const [first, second] = searchZones(ZONE_GROUPS, '', 'America/Recife');
  expect([first.timeZone, second.country]).toEqual(['America/Recife', 'Brazil']);
});

test('a match names its city once, with its accents', () => {
  const [{ city, otherCities }] = searchZones(ZONE_GROUPS, 'sao paulo', 'UTC');
  expect(city).toBe('São Paulo');
  expect(otherCities).not.toContain(city);
});

test('a zone that this phone does not know is left out', () => {
  const unknown = { ...ZONE_GROUPS[0], name: 'Mars/Olympus', group: ['Mars/Olympus'] };
  expect(searchZones([unknown], 'olympus', 'UTC')).toEqual([]);
});
