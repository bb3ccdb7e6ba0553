// Everything that people do, each as a caller, a callable and its request.
import { randomUUID } from 'node:crypto';

import { PROBLEM_KINDS } from '@domain/model/building';
import { HOUR, MINUTE, SLOT, floorToSlot } from '@domain/time/units';

/** Draws one move, mostly a sensible one. It gives nothing when the move has no subject. */
export function drawMove({ condo, station, bays, members }, data, now, { pick, between, chance }) {
  const { admin, condoId } = condo;
  const [member, bay] = [pick(members), pick(bays)];
  const ownerOf = ({ userId }) => members.find(({ uid }) => uid === userId) ?? member;
  const codeOf = ({ chargerId }) => data.chargerCodes.find(({ id }) => id === chargerId).shortCode;
  const start = floorToSlot(now) + between(0, chance(0.7) ? 16 : 200) * SLOT;
  const slot = { start, durationMin: between(1, chance(0.8) ? 12 : 40) * 15 };
  const wish = { condoId, durationMin: between(1, 8) * 15, connector: pick([null, 'type2']) };

  const on =
    (collection, idField, isFit) =>
    (caller, name, more = () => ({})) => {
      const subject = pick(data[collection].filter((each) => isFit(each) || chance(0.003)));
      const id = subject?.[idField] ?? subject?.id;
      return (
        subject && [caller ?? ownerOf(subject), name, { condoId, [idField]: id, ...more(subject) }]
      );
    };
  const inState =
    (...states) =>
    ({ status }) =>
      states.includes(status);
  const reservation = (...states) => on('reservations', 'reservationId', inState(...states));
  const arriving = on(
    'reservations',
    'reservationId',
    (each) => each.status === 'booked' && each.start <= now + 10 * MINUTE,
  );
  const entry = (...states) => on('queueEntries', 'entryId', inState(...states));
  const person = (...states) =>
    on('memberships', 'userId', (each) => inState(...states)(each) && each.userId !== admin.uid);
  const OWNER = null;

  const weighted = [
    [30, () => [member, 'createReservation', { ...bay, ...slot, requestId: randomUUID() }]],
    [6, () => reservation('booked')(OWNER, 'editReservation', () => slot)],
    [8, () => reservation('booked')(OWNER, 'cancelReservation')],
    [2, () => reservation('booked')(admin, 'cancelReservation', () => ({ reason: 'Works' }))],
    [40, () => arriving(OWNER, 'checkIn', (each) => ({ code: codeOf(each) }))],
    [4, () => arriving(OWNER, 'moveReservation', () => ({ code: codeOf(bay) }))],
    [2, () => reservation('active')(OWNER, 'moveReservation', () => ({ code: codeOf(bay) }))],
    [8, () => reservation('active')(OWNER, 'checkOut', () => ({ kWh: between(0, 40) }))],
    [5, () => reservation('active')(OWNER, 'extendReservation', () => slot)],
    [1, () => reservation('active')(admin, 'endReservation')],
    [
      3,
      () => [
        member,
        'bookAndCheckIn',
        { condoId, ...slot, start: floorToSlot(now), code: codeOf(bay), requestId: randomUUID() },
      ],
    ],
    [
      2,
      () => [
        member,
        'smartProposals',
        { ...wish, earliestStart: start, latestEnd: start + 6 * HOUR },
      ],
    ],
    [
      10,
      () => [
        member,
        'joinQueue',
        { ...wish, latestStart: start + HOUR, earliestStart: pick([null, start]) },
      ],
    ],
    [15, () => entry('offered')(OWNER, 'acceptOffer')],
    [8, () => entry('offered')(OWNER, 'declineOffer')],
    [2, () => entry('waiting', 'offered')(OWNER, 'leaveQueue')],
    [
      2,
      () =>
        reservation('booked', 'no_show')(OWNER, 'reportProblem', () => ({
          kind: pick(PROBLEM_KINDS),
        })),
    ],
    [1, () => on('problems', 'problemId', inState('open'))(admin, 'resolveProblem')],
    [2, () => reservation('no_show')(admin, 'excuseNoShow')],
    [3, () => on('blocks', 'userId', ({ until }) => until > now)(admin, 'liftBlock')],
    [1, () => person('approved')(admin, 'removeMember')],
    [1, () => person('approved')(admin, 'setRole', () => ({ role: pick(['admin', 'member']) }))],
    [1, () => [member, chance(0.2) ? 'deleteAccount' : 'leaveCondominium', { condoId }]],
    [
      8,
      () =>
        person('removed', 'rejected')(OWNER, 'joinWithCode', () => ({
          code: data.inviteCodes[0].id,
        })),
    ],
    [
      10,
      () =>
        person('pending')(admin, 'decideMembership', () => ({
          decision: chance(0.9) ? 'approve' : 'reject',
        })),
    ],
    [
      1,
      () => [
        admin,
        pick(['regenerateInviteCode', 'replaceChargerCode', 'demandProfile', 'usageReport']),
        { ...bay, month: '2027-10' },
      ],
    ],
    [4, () => [admin, 'saveCharger', { ...bay, active: chance(0.85) }]],
    [3, () => [admin, 'saveStation', { ...station, active: chance(0.93) }]],
    [
      2,
      () => [
        admin,
        pick(['closeCharger', 'reopenCharger']),
        { ...bay, closureId: 'works', start, end: start + 2 * HOUR, reason: 'Works' },
      ],
    ],
  ];
  return pick(weighted.flatMap(([weight, move]) => Array(weight).fill(move)))();
}
