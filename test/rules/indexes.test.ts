// The emulator runs any query, so only this stands between a new query and a failure in production.
import { readdirSync } from 'node:fs';

import { indexes } from '../../firestore.indexes.json';
import * as serverQueries from '../../functions/src/store/queries';

const appQueries = readdirSync('src/services/queries').map((file) =>
  jest.requireActual(`@/services/queries/${file}`),
);

/** A query's shape depends on no argument but these options. */
const OPTIONS = ['asc', 'desc'].flatMap((order) => [{ order }, { order, chargerId: 'any' }]);

/** The composite index that a query needs. Equalities alone, or a single field, need none. */
function indexFor({ collection, where = [], orderBy }) {
  const isEquality = ([, operator]) => operator === '==' || operator === 'in';
  const equal = where.filter(isEquality).map(([field]) => field);
  const [sorted, direction] = orderBy ?? [where.find((filter) => !isEquality(filter))?.[0], 'asc'];
  return sorted && equal.length > 0
    ? [`${collection}: ${equal.sort()}, ${sorted} ${direction}`]
    : [];
}

test('firestore.indexes.json holds exactly the indexes that the queries need', () => {
  const needed = [serverQueries, ...appQueries]
    .flatMap(Object.values)
    .flatMap((build) => OPTIONS.flatMap((each) => indexFor(build(each, each, each, each))));

  const declared = indexes.map(({ collectionGroup, fields }) => {
    const { fieldPath, order } = fields.at(-1);
    const equal = fields.slice(0, -1).map((field) => field.fieldPath);
    return `${collectionGroup}: ${equal.sort()}, ${fieldPath} ${order === 'ASCENDING' ? 'asc' : 'desc'}`;
  });
  expect(declared.sort()).toEqual([...new Set(needed)].sort());
});
