import * as v from 'valibot';

import * as field from './fields';
import { CONDOMINIUM_TYPES, CONNECTORS, PROBLEM_KINDS } from '../model/building';
import { LANGUAGES, PLATFORMS, ROLES } from '../model/people';
import { RULE_BOUNDS } from '../rules/bounds';
import { EMAIL_CODE_LENGTH, INVITE_CODE_LENGTH } from '../text/codes';
import { SLOT_MINUTES } from '../time/units';

const { LIMITS, anyCode, boundary, clockTime, durationMin, email, id, instant, name } = field;

const language = v.nullish(v.picklist(LANGUAGES), 'en');
const connector = v.picklist(CONNECTORS);
const anyConnector = v.nullish(connector, null);
const token = field.requiredText(4096);
const unit = field.optionalText(LIMITS.name);
const note = field.optionalText(LIMITS.note);

const details = { name, type: v.picklist(CONDOMINIUM_TYPES), city: name, timeZone: field.timeZone };
const ofCondo = { condoId: id };
const ofMember = { condoId: id, userId: id };
const ofCharger = { condoId: id, chargerId: id };
const ofReservation = { reservationId: id };
const ofEntry = { entryId: id };

const ruleChanges = v.partial(
  v.strictObject({
    slotMinutes: v.literal(SLOT_MINUTES),
    maxDurationMin: field.stepped(RULE_BOUNDS.maxDurationMin),
    maxPerDayPerUser: field.stepped(RULE_BOUNDS.maxPerDayPerUser),
    maxActiveFuturePerUser: field.stepped(RULE_BOUNDS.maxActiveFuturePerUser),
    advanceDays: field.stepped(RULE_BOUNDS.advanceDays),
    checkInGraceMin: field.stepped(RULE_BOUNDS.checkInGraceMin),
    noShowLimit: field.stepped(RULE_BOUNDS.noShowLimit),
    blockDays: field.stepped(RULE_BOUNDS.blockDays),
    queueOfferMin: field.stepped(RULE_BOUNDS.queueOfferMin),
    openFrom: clockTime,
    openTo: clockTime,
    maxDaytimeMin: v.nullable(field.stepped(RULE_BOUNDS.maxDaytimeMin)),
    daytimeFrom: clockTime,
    daytimeTo: clockTime,
  }),
);

/** One schema per callable: it gives the types, the server's parsing and the form's validation. */
export const requests = {
  serverTime: v.object({}),

  requestEmailCode: v.object({ email, language }),
  verifyEmailCode: v.object({
    email,
    code: field.code(EMAIL_CODE_LENGTH),
    newPassword: v.nullish(field.password, null),
  }),
  ensureProfile: v.object({ name, language }),
  deleteAccount: v.object({}),
  registerDevice: v.object({ token, platform: v.picklist(PLATFORMS) }),
  unregisterDevice: v.object({ token }),

  registerCondominium: v.object({ requestId: id, ...details }),
  updateCondominium: v.object({ ...ofCondo, ...details }),
  closeCondominium: v.object(ofCondo),
  updateRules: v.object({ ...ofCondo, rules: ruleChanges }),
  setEnergyPrice: v.object({
    ...ofCondo,
    pricePerKwh: field.optionalAmount(LIMITS.pricePerKwh),
    currency: v.pipe(field.code(3), v.regex(/^[A-Z]+$/)),
  }),

  regenerateInviteCode: v.object(ofCondo),
  joinWithCode: v.object({
    code: field.code(INVITE_CODE_LENGTH),
    unit,
  }),
  decideMembership: v.object({ ...ofMember, decision: v.picklist(['approve', 'reject']) }),
  approveMembers: v.object({
    ...ofCondo,
    userIds: v.pipe(v.array(id), v.nonEmpty(), v.maxLength(LIMITS.approvalsAtOnce)),
  }),
  removeMember: v.object(ofMember),
  setRole: v.object({ ...ofMember, role: v.picklist(ROLES) }),
  setUnit: v.object({ ...ofMember, unit }),
  leaveCondominium: v.object(ofCondo),

  saveStation: v.object({ ...ofCondo, stationId: id, name, location: name, active: v.boolean() }),
  saveCharger: v.object({
    ...ofCharger,
    stationId: id,
    label: name,
    connector,
    powerKw: field.powerKw,
    active: v.boolean(),
  }),
  addChargers: v.object({
    ...ofCondo,
    stationId: id,
    connector,
    powerKw: field.powerKw,
    chargers: v.pipe(
      v.array(v.object({ chargerId: id, label: name })),
      v.nonEmpty(),
      v.maxLength(LIMITS.chargers),
      v.check((list) => new Set(list.map(({ chargerId }) => chargerId)).size === list.length),
    ),
  }),
  replaceChargerCode: v.object(ofCharger),
  closeCharger: v.object({
    ...ofCharger,
    closureId: id,
    start: boundary,
    end: boundary,
    reason: field.requiredText(LIMITS.note),
  }),
  reopenCharger: v.object({ ...ofCharger, closureId: id }),

  createReservation: v.object({
    requestId: id,
    ...ofCharger,
    start: boundary,
    durationMin,
    source: v.nullish(v.picklist(['manual', 'smart']), 'manual'),
  }),
  editReservation: v.object({ ...ofReservation, start: boundary, durationMin }),
  cancelReservation: v.object({ ...ofReservation, reason: note }),
  smartProposals: v.object({
    ...ofCondo,
    earliestStart: instant,
    latestEnd: instant,
    durationMin,
    connector: anyConnector,
  }),

  checkIn: v.object({ ...ofReservation, code: anyCode }),
  checkOut: v.object({ ...ofReservation, kWh: field.optionalAmount(LIMITS.kWh) }),
  extendReservation: v.object({ ...ofReservation, durationMin }),
  moveReservation: v.object({ ...ofReservation, code: anyCode }),
  identifyCharger: v.object({ ...ofCondo, code: anyCode }),
  bookAndCheckIn: v.object({
    requestId: id,
    ...ofCondo,
    code: anyCode,
    start: boundary,
    durationMin,
  }),

  joinQueue: v.object({
    ...ofCondo,
    durationMin,
    latestStart: instant,
    earliestStart: v.nullish(instant, null),
    connector: anyConnector,
  }),
  acceptOffer: v.object(ofEntry),
  declineOffer: v.object(ofEntry),
  leaveQueue: v.object(ofEntry),

  reportProblem: v.object({ ...ofReservation, kind: v.picklist(PROBLEM_KINDS), note }),
  resolveProblem: v.object({ problemId: id }),
  endReservation: v.object(ofReservation),
  excuseNoShow: v.object(ofReservation),
  liftBlock: v.object(ofMember),

  usageReport: v.object({
    ...ofCondo,
    month: v.pipe(v.string(), v.regex(/^2[01]\d\d-(0[1-9]|1[0-2])$/)),
  }),
  demandProfile: v.object(ofCondo),
};

export type CallableName = keyof typeof requests;
export type RequestOf<N extends CallableName> = v.InferInput<(typeof requests)[N]>;
export type ParsedRequest<N extends CallableName> = v.InferOutput<(typeof requests)[N]>;
