import { isTimeZone } from './zone';
import { fold } from '../text/typing';

/** One row of the tz database: the zones of a country whose clocks agree today. */
interface ZoneGroup {
  name: string;
  group: readonly string[];
  alternativeName: string;
  countryName: string;
  mainCities: readonly string[];
  rawOffsetInMinutes: number;
}

interface ZoneMatch {
  timeZone: string;
  city: string;
  country: string;
  otherCities: string[];
}

const MAX_MATCHES = 20;

/** `America/Argentina/Buenos_Aires` gives `Buenos Aires`. */
export const zoneCity = (timeZone: string): string =>
  timeZone.replace(/.*\//, '').replaceAll('_', ' ');

const regionOf = (timeZone: string) => timeZone.split('/')[0];

const searchText = ({ group, mainCities, countryName, alternativeName }: ZoneGroup) =>
  fold([...group, ...group.map(zoneCity), ...mainCities, countryName, alternativeName].join('\n'));

/** A city with a zone of its own gets that one, since its clocks may part from the group's. */
function zoneFor({ name, group }: ZoneGroup, wanted: string, current: string): string {
  const zones = [current, name, ...group].filter(
    (zone) => group.includes(zone) && regionOf(zone) === regionOf(name),
  );
  return zones.find((zone) => fold(zoneCity(zone)).includes(wanted)) ?? name;
}

function describe({ mainCities, countryName }: ZoneGroup, timeZone: string): ZoneMatch {
  // A zone's name has no accents, but the list of cities does.
  const plain = zoneCity(timeZone);
  const city = mainCities.find((each) => fold(each) === fold(plain)) ?? plain;
  const otherCities = mainCities.filter((each) => each !== city);
  return { timeZone, city, country: countryName, otherCities };
}

/** By city, country or zone name. The current zone leads, then its country, then the nearest. */
export function searchZones(
  groups: readonly ZoneGroup[],
  typed: string,
  current: string,
): ZoneMatch[] {
  const wanted = fold(typed);
  const home = groups.find(({ group }) => group.includes(current));
  function distance(other: ZoneGroup): number {
    if (other === home) return -2;
    if (other.countryName === home?.countryName) return -1;
    return Math.abs(other.rawOffsetInMinutes - (home?.rawOffsetInMinutes ?? 0));
  }
  return groups
    .filter((each) => searchText(each).includes(wanted))
    .sort((a, b) => distance(a) - distance(b))
    .slice(0, MAX_MATCHES)
    .map((each) => describe(each, zoneFor(each, wanted, current)))
    .filter(({ timeZone }) => isTimeZone(timeZone));
}
