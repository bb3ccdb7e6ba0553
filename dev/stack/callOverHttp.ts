import { LOOPBACK, PROJECT_ID, REGION } from '../addresses';
import type { DevCaller } from '../protocol';
import { currentPorts } from './ports';

/** Calls a function on the emulator as an app would. */
export async function callOverHttp<Reply>(
  name: string,
  data: unknown,
  idToken?: string,
): Promise<Reply> {
  const url = `http://${LOOPBACK}:${currentPorts().functions}/${PROJECT_ID}/${REGION}/${name}`;
  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(idToken && { authorization: `Bearer ${idToken}` }),
    },
    body: JSON.stringify({ data }),
  });
  if (!response.ok) throw new Error(`${name} answered ${await response.text()}`);
  return ((await response.json()) as { result: Reply }).result;
}

export const callDev: DevCaller = callOverHttp;
