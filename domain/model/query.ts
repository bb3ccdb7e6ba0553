export type Filter<T> = readonly [
  field: keyof T & string,
  operator: '==' | 'in' | '<' | '<=' | '>' | '>=',
  value: unknown,
];

/** A Firestore query as plain data, so that a test can hold each one against the indexes. */
export interface QueryOf<Collections, C extends keyof Collections> {
  collection: C;
  where: readonly Filter<Collections[C]>[];
  orderBy?: readonly [field: keyof Collections[C] & string, direction: 'asc' | 'desc'];
  limit?: number;
}
