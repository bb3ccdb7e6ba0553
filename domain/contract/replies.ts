import type { CallableName } from './requests';
import type { Proposal } from '../booking/proposals';
import type { DemandProfile } from '../reports/demand';
import type { UsageReport } from '../reports/usage';
import type { Instant } from '../time/units';

interface Replies {
  serverTime: { now: Instant };
  verifyEmailCode: { token: string; passwordRemoved: boolean };
  registerCondominium: { condoId: string; inviteCode: string };
  regenerateInviteCode: { inviteCode: string };
  joinWithCode: { condoId: string };
  saveCharger: { shortCode: string };
  replaceChargerCode: { shortCode: string };
  createReservation: { reservationId: string };
  bookAndCheckIn: { reservationId: string };
  identifyCharger: { chargerId: string };
  smartProposals: { proposals: Proposal[] };
  joinQueue: { entryId: string };
  acceptOffer: { reservationId: string };
  usageReport: UsageReport;
  demandProfile: DemandProfile;
}

export type ReplyOf<N extends CallableName> = N extends keyof Replies ? Replies[N] : void;
