import { randomUUID } from 'node:crypto';

import { DAY } from '@domain/time/units';

import { assertConsistent, dump } from './support/invariants';
import { Sandbox } from '../../dev/sandbox/Sandbox';
import { seed } from '../../dev/seed';
import { ZONE, at } from '../support/time';

const NOW = at('14:20');
let sandbox, people, data;

beforeAll(async () => {
  sandbox = new Sandbox(NOW, `demo-${randomUUID()}`);
  ({ people } = await seed(sandbox, ZONE));
  data = await dump(sandbox);
});
afterAll(() => sandbox.close());

const getAnasDocuments = (collection) =>
  data[collection].filter(({ userId }) => userId === people.ana.uid);

test('the seeded data is consistent', () => {
  assertConsistent(data, NOW);
  expect(sandbox.errors).toEqual([]);
});

test('only the blocked test login is blocked', () => {
  expect(data.blocks).toMatchObject([{ userId: people.caio.uid }]);
});

test('Ana charged four times in the last week', () => {
  const recentCharges = getAnasDocuments('reservations').filter(
    ({ status, start }) => status === 'completed' && start > NOW - 7 * DAY,
  );
  expect(recentCharges).toHaveLength(4);
});

test('Ana’s only unread opportunity is for later today', () => {
  const unread = getAnasDocuments('notifications').filter(
    ({ topic, readAt }) => topic === 'opportunity' && readAt === null,
  );
  expect(unread).toMatchObject([{ createdAt: at('13:55'), params: { start: at('16:15') } }]);
});
