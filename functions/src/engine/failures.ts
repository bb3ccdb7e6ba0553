import type { Log } from '../server';

export const codeOf = (error: unknown): unknown =>
  typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;

/** Logs where a failure happened, but not its message, which can quote an address. */
export function logFailure(log: Log, event: string, details: object, error: unknown): void {
  const lines = String((error as Partial<Error> | undefined)?.stack).split('\n');
  const frames = lines.filter((line) => /^\s+at /.test(line)).map((line) => line.trim());
  log.error(event, { ...details, code: codeOf(error), frames });
}
