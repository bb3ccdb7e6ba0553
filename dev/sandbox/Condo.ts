import { randomUUID } from 'node:crypto';

import type { RequestOf } from '@domain/contract/requests';
import type { Connector } from '@domain/model/building';
import type { Instant } from '@domain/time/units';

import type { Person } from './Sandbox';

type Details = Omit<RequestOf<'registerCondominium'>, 'requestId'>;

/** A charger as `saveCharger` takes it, with its code. */
export type Bay = RequestOf<'saveCharger'> & { code: string };

/** A condominium, set up and used through the callables as people would. */
export class Condo {
  private constructor(
    readonly admin: Person,
    readonly condoId: string,
    readonly inviteCode: string,
  ) {}

  static async register(admin: Person, details: Partial<Details> = {}): Promise<Condo> {
    const { condoId, inviteCode } = await admin.call('registerCondominium', {
      requestId: randomUUID(),
      name: 'Jacaranda Court',
      type: 'residential',
      city: 'São Paulo',
      timeZone: 'America/Sao_Paulo',
      ...details,
    });
    return new Condo(admin, condoId, inviteCode);
  }

  async addStation(name: string, location: string) {
    const station = {
      condoId: this.condoId,
      stationId: randomUUID(),
      name,
      location,
      active: true,
    };
    await this.admin.call('saveStation', station);
    return station;
  }

  async addCharger(
    { stationId }: { stationId: string },
    label: string,
    powerKw = 7.4,
    connector: Connector = 'type2',
  ): Promise<Bay> {
    const ids = { condoId: this.condoId, chargerId: randomUUID(), stationId };
    const charger = { ...ids, label, powerKw, connector, active: true };
    return { ...charger, code: (await this.admin.call('saveCharger', charger)).shortCode };
  }

  setRules(rules: RequestOf<'updateRules'>['rules']): Promise<void> {
    return this.admin.call('updateRules', { condoId: this.condoId, rules });
  }

  async askToJoin(person: Person, unit?: string): Promise<Person> {
    await person.call('joinWithCode', { code: this.inviteCode, unit });
    return person;
  }

  async admit(person: Person, unit?: string): Promise<Person> {
    await this.askToJoin(person, unit);
    const request = { condoId: this.condoId, userId: person.uid };
    await this.admin.call('decideMembership', { ...request, decision: 'approve' });
    return person;
  }
}

/** Gives what the other reservation callables take. */
export const book = (
  person: Person,
  { condoId, chargerId }: Bay,
  start: Instant,
  durationMin = 60,
) =>
  person.call('createReservation', {
    requestId: randomUUID(),
    condoId,
    chargerId,
    start,
    durationMin,
  });
