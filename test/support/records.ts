// Documents as the server writes them, for tests that run without it.
import { checkInDeadline, spanOf } from '@domain/booking/lifecycle';
import { DEFAULT_RULES } from '@domain/rules/presets';
import { lasting } from '@domain/time/intervals';

import { ZONE, at } from './time';

const createdAt = at('Mon 09:00');
const condoId = 'jacaranda';

export const aUser = (changes = {}) => ({
  id: 'ana',
  authId: 'ana',
  name: 'Ana Souza',
  email: 'ana@example.com',
  emailConfirmed: true,
  plate: null,
  language: 'en',
  toggles: { reminders: true, queue: true, opportunities: true, building: true, email: true },
  sessionCutoff: 0,
  createdAt,
  ...changes,
});

export const aCondominium = (changes = {}) => ({
  id: condoId,
  name: 'Jacaranda Court',
  type: 'residential',
  city: 'São Paulo',
  timeZone: ZONE,
  pricePerKwh: null,
  currency: null,
  createdBy: 'helena',
  createdAt,
  ...changes,
});

export const someRules = (changes = {}) => ({
  id: condoId,
  condoId,
  slotMinutes: 15,
  reviewedAt: null,
  ...DEFAULT_RULES,
  ...changes,
});

export const aMembership = ({ userId = 'ana', ...changes } = {}) => ({
  id: `${condoId}_${userId}`,
  condoId,
  userId,
  role: 'member',
  status: 'approved',
  name: 'Ana Souza',
  email: 'ana@example.com',
  emailConfirmed: true,
  plate: null,
  unit: '7A',
  condoName: 'Jacaranda Court',
  condoCity: 'São Paulo',
  holds: [],
  strikes: [],
  lastChargerId: null,
  lastConnector: null,
  lastDurationMin: null,
  queueEntryId: null,
  lastOpportunityDay: null,
  nextOpportunityAt: 0,
  askAgainAt: null,
  requestedAt: createdAt,
  createdAt,
  ...changes,
});

export const aStation = (changes = {}) => ({
  id: 'garage',
  condoId,
  name: 'Residents’ garage',
  location: 'Garage B2',
  active: true,
  ...changes,
});

export const aCharger = (changes = {}) => ({
  id: 'c1',
  condoId,
  stationId: 'garage',
  label: 'Bay A1',
  connector: 'type2',
  powerKw: 7.4,
  active: true,
  closures: [],
  ...changes,
});

export function aReservation(start: number, minutes = 60, changes = {}) {
  const slot = lasting(start, minutes);
  return {
    id: `reservation-${start}`,
    condoId,
    chargerId: 'c1',
    userId: 'ana',
    ...slot,
    status: 'booked',
    source: 'manual',
    graceMin: 15,
    checkInClosesAt: checkInDeadline(slot, 15),
    provisional: false,
    offerExpiresAt: null,
    queueEntryId: null,
    checkInAt: null,
    checkOutAt: null,
    kWh: null,
    overstayMin: 0,
    overstay: false,
    excused: false,
    endedBy: null,
    cancelReason: null,
    remindedAt: createdAt,
    dueAt: null,
    createdAt,
    updatedAt: createdAt,
    ...changes,
  };
}

/** The occupancy document of `reservations`, which share one charger and start on 8 June. */
export function createOccupancy(...reservations) {
  const [{ condoId, chargerId }] = reservations;
  const day = '2027-06-08';
  return {
    id: `${chargerId}_${day}`,
    condoId,
    chargerId,
    day,
    spans: reservations.map(spanOf),
    stays: [],
  };
}
