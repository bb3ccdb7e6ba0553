import { LIMITS } from '@domain/contract/fields';
import type { Charger } from '@domain/model/building';
import { CHARGER_CODE_LENGTH } from '@domain/text/codes';

import { changeOf, offerNewTime, refuseIfForeign } from './service';
import { runAdminTransaction } from '../calls/access';
import type { Call, Handler } from '../calls/handler';
import { leaveJob } from '../engine/work';
import { logActivity } from '../oversight/activity';
import { refuse } from '../refuse';
import type { Attempt } from '../store/attempt';
import { randomCode } from '../store/ids';
import { having } from '../store/queries';

type ChargerFields = Omit<Charger, 'closures'>;

export async function ownCharger(attempt: Attempt, condoId: string, id: string): Promise<Charger> {
  const [charger] = await attempt.watch(['chargers', id]);
  return charger?.condoId === condoId ? charger : refuse({ reason: 'not_found' });
}

/** Gives a function that hands a charger a code that no other one in the condominium has. */
async function codeIssuer(attempt: Attempt, condoId: string) {
  const codes = await attempt.lockAll(having('chargerCodes', 'condoId', condoId));
  const chargerIds = new Set(codes.map(({ id }) => id));
  const used = new Set(codes.map(({ shortCode }) => shortCode));
  return function issue(id: string): string {
    if (chargerIds.add(id).size > LIMITS.chargers) {
      refuse({ reason: 'too_many_chargers', limit: LIMITS.chargers });
    }
    const shortCode = randomCode(CHARGER_CODE_LENGTH);
    if (used.has(shortCode)) return issue(id);
    used.add(shortCode);
    attempt.put('chargerCodes', { id, condoId, shortCode });
    return shortCode;
  };
}

async function putCharger(call: Call, attempt: Attempt, fields: ChargerFields): Promise<void> {
  const { id, condoId, stationId, label } = fields;
  const [before] = await attempt.watch(['chargers', id]);
  refuseIfForeign(before, condoId);
  const [station, oldStation] = await attempt.lock(
    ['stations', stationId],
    ['stations', before?.stationId ?? stationId],
  );
  if (station?.condoId !== condoId) refuse({ reason: 'not_found', field: 'stationId' });

  attempt.put('chargers', { ...fields, closures: before?.closures ?? [] });
  const wasInService = Boolean(before?.active && oldStation?.active);
  const isInService = fields.active && station.active;
  if (isInService && !wasInService) offerNewTime(attempt, fields);
  if (wasInService && !isInService) {
    leaveJob(attempt, { kind: 'clear_chargers', condoId, chargerIds: [id] });
  }
  logActivity(call, attempt, { condoId, action: `charger_${changeOf(before, fields)}`, label });
}

export const saveCharger: Handler<'saveCharger'> = (call, { chargerId: id, ...fields }) =>
  runAdminTransaction(call, fields, async (attempt) => {
    await putCharger(call, attempt, { id, ...fields });
    const [code] = await attempt.watch(['chargerCodes', id]);
    return { shortCode: code?.shortCode ?? (await codeIssuer(attempt, fields.condoId))(id) };
  });

export const addChargers: Handler<'addChargers'> = (call, { chargers, ...shared }) =>
  runAdminTransaction(call, shared, async (attempt) => {
    const issueCode = await codeIssuer(attempt, shared.condoId);
    const keys = chargers.map(({ chargerId }) => ['chargers', chargerId] as const);
    const existing = await attempt.watch(...keys);
    for (const [index, { chargerId: id, label }] of chargers.entries()) {
      const repeated = existing[index] ?? null;
      refuseIfForeign(repeated, shared.condoId);
      if (repeated) continue;
      issueCode(id);
      await putCharger(call, attempt, { id, label, active: true, ...shared });
    }
  });

export const replaceChargerCode: Handler<'replaceChargerCode'> = (call, { condoId, chargerId }) =>
  runAdminTransaction(call, { condoId }, async (attempt) => {
    const { label } = await ownCharger(attempt, condoId, chargerId);
    const issueCode = await codeIssuer(attempt, condoId);
    logActivity(call, attempt, { condoId, action: 'charger_code_replaced', label });
    return { shortCode: issueCode(chargerId) };
  });
