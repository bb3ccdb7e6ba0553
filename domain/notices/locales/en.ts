import type { Wording } from '../wording';

const CAUSES: Record<string, string> = {
  deactivation: 'The charger was taken out of service.',
  closure: 'The charger is closed at that time.',
  departure: 'Your membership has ended.',
};

const PROBLEMS = {
  broken: 'A member says that the charger is broken.',
  occupied: 'A member found the bay occupied.',
  no_signal: 'A member has no signal at the charger.',
  dispute: 'A member disputes a no-show.',
};

export const en: Wording = {
  reminder: (slot, say) => ({
    title: `Your turn starts at ${say.time(slot.start)}`,
    body: `${say.slot(slot)}. If your plans have changed, cancel so that a neighbour can charge.`,
  }),
  checkin_open: ({ charger, until }, say) => ({
    title: 'Check-in is open',
    body: `Scan the code on ${charger} before ${say.time(until)} to keep your reservation.`,
  }),
  ending_soon: ({ charger, end }, say) => ({
    title: `Your turn ends at ${say.time(end)}`,
    body: `Time to head back to ${charger}, unplug and check out.`,
  }),
  overstay: ({ charger, end }, say) => ({
    title: 'Your time is up',
    body: `Your turn on ${charger} ended at ${say.time(end)}. Please move your car and check out.`,
  }),
  nudge: ({ charger, end }, say) => ({
    title: 'A neighbour is waiting',
    body: `Your turn on ${charger} ended at ${say.time(end)}, and the next driver needs the bay.`,
  }),
  still_occupied: ({ charger, start }, say) => ({
    title: `${charger} is still occupied`,
    body: `The driver before your ${say.time(start)} reservation has not checked out. We have asked them to move.`,
  }),
  closed_automatically: (slot, say) => ({
    title: 'Reservation closed automatically',
    body: `${say.slot(slot)}. There was no check-out within an hour of the end.`,
  }),
  no_show: (slot, say) => ({
    title: 'You missed a reservation',
    body: `${say.slot(slot)}. That is no-show ${slot.count} of ${slot.limit} in 30 days.`,
  }),
  no_show_excused: (slot, say) => ({
    title: 'No-show excused',
    body: `${say.slot(slot)}. It does not count against you.`,
  }),
  cancelled: (slot, say) => ({
    title: 'Reservation cancelled',
    body: [
      `${say.slot(slot)}.`,
      CAUSES[slot.cause] ?? 'An administrator cancelled it.',
      ...(slot.reason ? [`Reason: ${slot.reason}`] : []),
    ].join(' '),
  }),
  ended_by_admin: (slot, say) => ({
    title: 'An administrator checked you out',
    body: `${say.slot(slot)}. You can add the kWh in History.`,
  }),
  queue_offer: (slot, say) => ({
    title: 'It’s your turn',
    body: `${say.slot(slot)} is held for you. Accept before ${say.time(slot.until)}.`,
  }),
  opportunity: ({ charger, start, end }, say) => ({
    title: `${charger} has come free`,
    body: `It can be booked from ${say.moment(start)} to ${say.time(end)}.`,
  }),
  blocked: ({ until }, say) => ({
    title: 'Booking is blocked for now',
    body: `After repeated no-shows you can book again on ${say.moment(until)}. The reservations that you hold are kept.`,
  }),
  block_lifted: (_, say) => ({
    title: 'You can book again',
    body: `Your block at ${say.condo} was lifted.`,
  }),
  join_request: ({ name, unit }, say) => ({
    title: 'New request to join',
    body: `${unit ? `${name} (${unit})` : name} asks to join ${say.condo}.`,
  }),
  approved: (_, say) => ({
    title: `Welcome to ${say.condo}`,
    body: 'Your request was approved. You can book a charger now.',
  }),
  rejected: (_, say) => ({
    title: 'Request not approved',
    body: `${say.condo} did not approve your request. You can ask again after 24 hours.`,
  }),
  removed: (_, say) => ({
    title: 'Membership ended',
    body: `An administrator removed you from ${say.condo}.`,
  }),
  made_admin: (_, say) => ({
    title: 'You are an administrator',
    body: `You can now manage the members, chargers and rules of ${say.condo}.`,
  }),
  made_member: (_, say) => ({
    title: 'Your role has changed',
    body: `You are no longer an administrator of ${say.condo}. You can still book.`,
  }),
  problem_reported: ({ charger, problem }) => ({
    title: `Problem reported at ${charger}`,
    body: PROBLEMS[problem],
  }),
  problem_resolved: ({ charger, problem }) => ({
    title: 'Your report was reviewed',
    body:
      problem === 'dispute'
        ? `An administrator decided that your no-show at ${charger} still counts.`
        : `An administrator has closed your report about ${charger}.`,
  }),
};
