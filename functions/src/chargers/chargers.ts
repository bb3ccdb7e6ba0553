import { LIMITS } from '@domain/contract/fields';
import type { Charger } from '@domain/model/building';
import { CHARGER_CODE_LENGTH } from '@domain/text/codes';

import { changeOf, offerNewTime, refuseIfForeign, runEquipmentTransaction } from './service';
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

/** Returns a function that assigns a charger a code that is unique in the condominium. */
async function createCodeIssuer(attempt: Attempt, condoId: string) {
  const codes = await attempt.watchAll(having('chargerCodes', 'condoId', condoId));
  const chargerIds = new Set(codes.map(({ id }) => id));
  const usedCodes = new Set(codes.map(({ shortCode }) => shortCode));
  return function issueCode(id: string): string {
    if (chargerIds.add(id).size > LIMITS.chargers) {
      refuse({ reason: 'too_many_chargers', limit: LIMITS.chargers });
    }
    const shortCode = randomCode(CHARGER_CODE_LENGTH);
    if (usedCodes.has(shortCode)) return issueCode(id);
    usedCodes.add(shortCode);
    attempt.put('chargerCodes', { id, condoId, shortCode });
    return shortCode;
  };
}

async function putCharger(call: Call, attempt: Attempt, fields: ChargerFields): Promise<void> {
  const { id, condoId, stationId, label } = fields;
  const [before, station] = await attempt.watch(['chargers', id], ['stations', stationId]);
  refuseIfForeign(before, condoId);
  const [oldStation] = await attempt.watch(['stations', before?.stationId ?? stationId]);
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
  runEquipmentTransaction(call, fields.condoId, async (attempt) => {
    await putCharger(call, attempt, { id, ...fields });
    const [code] = await attempt.watch(['chargerCodes', id]);
    return { shortCode: code?.shortCode ?? (await createCodeIssuer(attempt, fields.condoId))(id) };
  });

export const addChargers: Handler<'addChargers'> = (call, { chargers, ...shared }) =>
  runEquipmentTransaction(call, shared.condoId, async (attempt) => {
    const issueCode = await createCodeIssuer(attempt, shared.condoId);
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
  runEquipmentTransaction(call, condoId, async (attempt) => {
    const { label } = await ownCharger(attempt, condoId, chargerId);
    const issueCode = await createCodeIssuer(attempt, condoId);
    logActivity(call, attempt, { condoId, action: 'charger_code_replaced', label });
    return { shortCode: issueCode(chargerId) };
  });
