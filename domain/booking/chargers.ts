import type { Charger, Connector, SitedCharger, Station } from '../model/building';
import { compareLabels } from '../text/labels';

/** A charger with the only station field that the booking checks read. */
export interface ChargerState extends Charger {
  station: Pick<Station, 'active'>;
}

export const inService = (charger: ChargerState): boolean =>
  charger.active && charger.station.active;

/** A null wish takes any connector. */
export const hasConnector = (charger: Charger, wish: Connector | null): boolean =>
  wish === null || charger.connector === wish;

/** The most energy that the charger can deliver in that time. */
export const maxKwh = ({ powerKw }: Pick<Charger, 'powerKw'>, minutes: number): number =>
  (powerKw * minutes) / 60;

/** Each charger with its station, in the order of their labels. */
export function siteChargers(
  chargers: readonly Charger[],
  stations: readonly Station[],
): SitedCharger[] {
  const stationById = new Map(stations.map((station) => [station.id, station]));
  return chargers
    .flatMap((charger) => {
      const station = stationById.get(charger.stationId);
      return station ? [{ ...charger, station }] : [];
    })
    .sort((a, b) => compareLabels(a.label, b.label));
}
