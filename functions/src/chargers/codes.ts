import { runThrottledLookup } from '../accounts/throttle';
import { requireMember } from '../calls/access';
import type { Call, Handler } from '../calls/handler';
import { refuse } from '../refuse';
import { chargerWithCode } from '../store/queries';

export const chargerIdForCode = (call: Call, condoId: string, code: string) =>
  runThrottledLookup(call, 'wrongChargerCodes', call.caller.id, async () => {
    const [match] = await call.store.find(chargerWithCode(condoId, code));
    return match?.id;
  });

export const identifyCharger: Handler<'identifyCharger'> = async (call, { condoId, code }) => {
  await requireMember(call, condoId);
  const chargerId = await chargerIdForCode(call, condoId, code);
  return { chargerId: chargerId ?? refuse({ reason: 'charger_code_unknown' }) };
};
