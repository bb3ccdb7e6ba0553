import type { CallableName } from '@domain/contract/requests';

import { requireProfile } from './access';
import type { Handler, Visit } from './handler';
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
import { bookAndCheckIn, checkIn, checkOut, moveReservation } from '../reservations/atCharger';
import {
  cancelReservation,
  createReservation,
  editReservation,
  extendReservation,
} from '../reservations/booking';
import { smartProposals } from '../reservations/proposals';

export const handlers: { [N in CallableName]: Handler<N, Visit> } = {
  serverTime: async (visit) => ({ now: visit.now() }),
  requestEmailCode,
  verifyEmailCode,
  ensureProfile,
  deleteAccount,

  registerDevice: requireProfile(registerDevice),
  unregisterDevice: requireProfile(unregisterDevice),

  registerCondominium: requireProfile(registerCondominium),
  updateCondominium: requireProfile(updateCondominium),
  closeCondominium: requireProfile(closeCondominium),
  updateRules: requireProfile(updateRules),
  setEnergyPrice: requireProfile(setEnergyPrice),

  regenerateInviteCode: requireProfile(regenerateInviteCode),
  joinWithCode: requireProfile(joinWithCode),
  decideMembership: requireProfile(decideMembership),
  approveMembers: requireProfile(approveMembers),
  removeMember: requireProfile(removeMember),
  setRole: requireProfile(setRole),
  setUnit: requireProfile(setUnit),
  leaveCondominium: requireProfile(leaveCondominium),

  saveStation: requireProfile(saveStation),
  saveCharger: requireProfile(saveCharger),
  addChargers: requireProfile(addChargers),
  replaceChargerCode: requireProfile(replaceChargerCode),
  closeCharger: requireProfile(closeCharger),
  reopenCharger: requireProfile(reopenCharger),

  createReservation: requireProfile(createReservation),
  editReservation: requireProfile(editReservation),
  cancelReservation: requireProfile(cancelReservation),
  smartProposals: requireProfile(smartProposals),

  checkIn: requireProfile(checkIn),
  checkOut: requireProfile(checkOut),
  extendReservation: requireProfile(extendReservation),
  moveReservation: requireProfile(moveReservation),
  identifyCharger: requireProfile(identifyCharger),
  bookAndCheckIn: requireProfile(bookAndCheckIn),

  joinQueue: requireProfile(joinQueue),
  acceptOffer: requireProfile(acceptOffer),
  declineOffer: requireProfile(declineOffer),
  leaveQueue: requireProfile(leaveQueue),

  reportProblem: requireProfile(reportProblem),
  resolveProblem: requireProfile(resolveProblem),
  endReservation: requireProfile(endReservation),
  excuseNoShow: requireProfile(excuseNoShow),
  liftBlock: requireProfile(liftBlock),

  usageReport: requireProfile(usageReport),
  demandProfile: requireProfile(demandProfile),
};
