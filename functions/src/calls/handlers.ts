import type { CallableName } from '@domain/contract/requests';

import { isCurrentSession } from './access';
import type { Call, Handler, Visit } from './handler';
import { deleteAccount } from '../accounts/deleteAccount';
import { registerDevice, unregisterDevice } from '../accounts/devices';
import { requestEmailCode } from '../accounts/emailCodes';
import { ensureProfile } from '../accounts/profile';
import { verifyEmailCode } from '../accounts/signInByCode';
import { addChargers, replaceChargerCode, saveCharger } from '../chargers/chargers';
import { closeCharger, reopenCharger } from '../chargers/closures';
import { identifyCharger } from '../chargers/codes';
import { saveStation } from '../chargers/stations';
import { closeCondominium, registerCondominium } from '../condominiums/founding';
import { setEnergyPrice, updateCondominium, updateRules } from '../condominiums/settings';
import { approveMembers, decideMembership } from '../members/decisions';
import { joinWithCode, regenerateInviteCode } from '../members/joining';
import { leaveCondominium, removeMember, setRole, setUnit } from '../members/roster';
import { reportProblem, resolveProblem } from '../oversight/problems';
import { endReservation, excuseNoShow, liftBlock } from '../oversight/remedies';
import { demandProfile, usageReport } from '../oversight/reports';
import { acceptOffer, declineOffer, leaveQueue } from '../queue/answers';
import { joinQueue } from '../queue/joining';
import { refuse } from '../refuse';
import { bookAndCheckIn, checkIn, checkOut, moveReservation } from '../reservations/atCharger';
import {
  cancelReservation,
  createReservation,
  editReservation,
  extendReservation,
} from '../reservations/booking';
import { smartProposals } from '../reservations/proposals';

function withProfile<Request, Reply>(handle: (call: Call, request: Request) => Promise<Reply>) {
  return async (visit: Visit, request: Request): Promise<Reply> => {
    const token = visit.token ?? refuse({ reason: 'signed_out' });
    const [caller] = await visit.store.get(['users', token.uid]);
    if (caller && !isCurrentSession(token, caller)) refuse({ reason: 'signed_out' });
    if (!caller?.name) refuse({ reason: 'no_profile' });
    return handle({ ...visit, caller }, request);
  };
}

export const handlers: { [N in CallableName]: Handler<N, Visit> } = {
  serverTime: async (visit) => ({ now: visit.now() }),
  requestEmailCode,
  verifyEmailCode,
  ensureProfile,
  deleteAccount,

  registerDevice: withProfile(registerDevice),
  unregisterDevice: withProfile(unregisterDevice),

  registerCondominium: withProfile(registerCondominium),
  updateCondominium: withProfile(updateCondominium),
  closeCondominium: withProfile(closeCondominium),
  updateRules: withProfile(updateRules),
  setEnergyPrice: withProfile(setEnergyPrice),

  regenerateInviteCode: withProfile(regenerateInviteCode),
  joinWithCode: withProfile(joinWithCode),
  decideMembership: withProfile(decideMembership),
  approveMembers: withProfile(approveMembers),
  removeMember: withProfile(removeMember),
  setRole: withProfile(setRole),
  setUnit: withProfile(setUnit),
  leaveCondominium: withProfile(leaveCondominium),

  saveStation: withProfile(saveStation),
  saveCharger: withProfile(saveCharger),
  addChargers: withProfile(addChargers),
  replaceChargerCode: withProfile(replaceChargerCode),
  closeCharger: withProfile(closeCharger),
  reopenCharger: withProfile(reopenCharger),

  createReservation: withProfile(createReservation),
  editReservation: withProfile(editReservation),
  cancelReservation: withProfile(cancelReservation),
  smartProposals: withProfile(smartProposals),

  checkIn: withProfile(checkIn),
  checkOut: withProfile(checkOut),
  extendReservation: withProfile(extendReservation),
  moveReservation: withProfile(moveReservation),
  identifyCharger: withProfile(identifyCharger),
  bookAndCheckIn: withProfile(bookAndCheckIn),

  joinQueue: withProfile(joinQueue),
  acceptOffer: withProfile(acceptOffer),
  declineOffer: withProfile(declineOffer),
  leaveQueue: withProfile(leaveQueue),

  reportProblem: withProfile(reportProblem),
  resolveProblem: withProfile(resolveProblem),
  endReservation: withProfile(endReservation),
  excuseNoShow: withProfile(excuseNoShow),
  liftBlock: withProfile(liftBlock),

  usageReport: withProfile(usageReport),
  demandProfile: withProfile(demandProfile),
};
