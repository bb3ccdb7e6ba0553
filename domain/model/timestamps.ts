// Code works with instants and Firestore stores timestamps. A field's name says that it is a time.
const TIME_FIELD = /^(start|end|until)$|(At|Start)$/;

function mapChildren(value: unknown, convert: (child: unknown, key: string) => unknown): unknown {
  if (Array.isArray(value)) return value.map((child) => convert(child, ''));
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [key, convert(child, key)]),
  );
}

const isTimestamp = (value: unknown): value is { toMillis(): number } =>
  typeof value === 'object' && value !== null && 'toMillis' in value;

/** Turns instants into dates, which both Firestore SDKs store as timestamps. */
export function toStored(value: unknown, field = ''): unknown {
  const isTime = typeof value === 'number' && TIME_FIELD.test(field);
  return isTime ? new Date(value) : mapChildren(value, toStored);
}

export function fromStored(value: unknown): unknown {
  return isTimestamp(value) ? Math.round(value.toMillis()) : mapChildren(value, fromStored);
}
