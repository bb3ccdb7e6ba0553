import { appendFileSync, existsSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { PushMessage } from '@domain/notices/topics';

import type { PushSender } from '../../functions/src/server';
import { digest } from '../../functions/src/store/ids';

// The emulator's workers are separate processes, so they meet in a file.
const logOf = (token: string) => path.join(tmpdir(), `pushes-${digest(token)}.jsonl`);

export const loggingSender: PushSender = {
  async send({ token }, message) {
    appendFileSync(logOf(token), `${JSON.stringify(message)}\n`);
  },
};

export function takePushes(token: string): PushMessage[] {
  const log = logOf(token);
  if (!existsSync(log)) return [];
  const lines = readFileSync(log, 'utf8').trim().split('\n');
  rmSync(log);
  return lines.map((line) => JSON.parse(line) as PushMessage);
}
