import { screen } from '@testing-library/react-native';

import { spanOf } from '@domain/booking/lifecycle';
import { MINUTE, SECOND } from '@domain/time/units';

import { Failed } from '@/services/failure';

import { passTime, press, settle } from './support/actions';
import { launch } from './support/launch';
import { aMembership, aReservation } from '../support/records';
import { at } from '../support/time';

const proposal = (chargerId, time) => ({ chargerId, start: at(time), end: at(time) + 60 * MINUTE });

const anEntry = (changes = {}) => ({
  id: 'entry',
  condoId: 'jacaranda',
  userId: 'ana',
  durationMin: 60,
  earliestStart: null,
  latestStart: at('21:00'),
  connector: null,
  status: 'waiting',
  position: 3,
  offeredReservationId: null,
  offerExpiresAt: null,
  createdAt: at('14:00'),
  ...changes,
});

const offerExpiresAt = at('14:20:05');
const offer = aReservation(at('18:00'), 60, {
  provisional: true,
  queueEntryId: 'entry',
  offerExpiresAt,
});
const offered = anEntry({ status: 'offered', offeredReservationId: offer.id, offerExpiresAt });
const withOffer = {
  memberships: [aMembership({ queueEntryId: 'entry' })],
  queueEntries: [offered],
  reservations: [offer],
};

describe('Smart reservation', () => {
  const destination = { name: 'Smart' };

  test('each proposal says why it was made', async () => {
    const proposals = [proposal('c2', '14:45'), proposal('c1', '14:30')];
    await launch({
      destination,
      documents: { memberships: [aMembership({ lastChargerId: 'c2' })] },
      replies: { smartProposals: () => ({ proposals }) },
    });
    const card = (name) => screen.getByLabelText(name);
    expect(card('Bay A2, Today 14:45 – 15:45')).toHaveTextContent(/^15 min laterYour usual/);
    expect(card('Bay A1, Today 14:30 – 15:30')).toHaveTextContent(/^Earliest startToday/);
  });

  test('a run of taps on a stepper asks the server once', async () => {
    const smartProposals = jest.fn(() => ({ proposals: [] }));
    await launch({ destination, replies: { smartProposals } });
    for (let tap = 0; tap < 4; tap++) {
      await press('Increase Duration');
      await passTime(200);
    }
    await passTime(SECOND);
    expect(smartProposals.mock.calls.map(([{ durationMin }]) => durationMin)).toEqual([60, 120]);
  });

  test('proposals move on once their first cell has started', async () => {
    const smartProposals = jest.fn(() => ({ proposals: [] }));
    await launch({ now: at('14:29:59'), destination, replies: { smartProposals } });
    await passTime(SECOND);
    await passTime(SECOND);
    const starts = smartProposals.mock.calls.map(([{ earliestStart }]) => earliestStart);
    expect(starts).toEqual([at('14:30'), at('14:45')]);
  });
});

describe('the queue', () => {
  const destination = { name: 'Queue' };

  test('the form books a slot that already fits', async () => {
    const createReservation = jest.fn(() => ({ reservationId: 'new' }));
    const smartProposals = () => ({ proposals: [proposal('c1', '16:00')] });
    await launch({ destination, replies: { smartProposals, createReservation } });
    await press('Book Bay A1, Today 16:00 – 17:00');
    expect(createReservation.mock.calls).toMatchObject([[{ chargerId: 'c1', start: at('16:00') }]]);
  });

  test('a member whom the queue would skip is told so', async () => {
    const holds = [spanOf(aReservation(at('22:00')))];
    const memberships = [aMembership({ holds, queueEntryId: 'entry' })];
    await launch({ destination, documents: { memberships, queueEntries: [anEntry()] } });
    expect(screen.getByText('2 neighbours are ahead')).toBeOnTheScreen();
    expect(screen.getByText(/limit of 1 a day/)).toBeOnTheScreen();
  });

  test('a wait that has run out reads so before scheduled work has run', async () => {
    const joinQueue = jest.fn();
    const queueEntries = [anEntry({ latestStart: at('14:15') })];
    await launch({ destination, documents: { queueEntries }, replies: { joinQueue } });
    expect(screen.getByText('Nothing came free in time')).toBeOnTheScreen();
    await press('Rejoin queue');
    expect(joinQueue.mock.calls).toMatchObject([[{ durationMin: 60, latestStart: at('17:30') }]]);
  });

  test('an offer is accepted from a tab in one tap', async () => {
    const acceptOffer = jest.fn(() => ({ reservationId: offer.id }));
    await launch({ documents: withOffer, replies: { acceptOffer } });
    await press('Accept');
    expect(acceptOffer).toHaveBeenCalledWith({ entryId: 'entry' });
  });

  test('the offer’s card leaves at the second of its expiry', async () => {
    await launch({ documents: withOffer });
    await passTime(4 * SECOND);
    expect(screen.getByText('0 min 1 s')).toBeOnTheScreen();
    await passTime(SECOND);
    expect(screen.queryByText('Held for you')).toBeNull();
  });

  test('an acceptance whose reply was lost can be repeated', async () => {
    const acceptOffer = jest
      .fn(async () => ({ reservationId: offer.id }))
      .mockRejectedValueOnce(new Failed({ reason: 'no_reply' }));
    const replies = { acceptOffer };
    const { database } = await launch({ destination, documents: withOffer, replies });
    await press('Accept slot');
    await settle(() => database.put('queueEntries', { ...offered, status: 'accepted' }));
    await press('Accept slot');
    expect(screen.getByText('Reservation confirmed')).toBeOnTheScreen();
  });
});
