import type { Handler } from '../calls/handler';
import { runTransaction } from '../engine/work';
import { digest } from '../store/ids';

/** Stored by the token's hash, so a shared phone changes owner instead of gaining a second one. */
export const registerDevice: Handler<'registerDevice'> = (call, { token, platform }) =>
  runTransaction(call, async (attempt) => {
    const [user] = await attempt.lock(['users', call.caller.id]);
    if (user) attempt.put('deviceTokens', { id: digest(token), userId: user.id, token, platform });
  });

export const unregisterDevice: Handler<'unregisterDevice'> = (call, { token }) =>
  runTransaction(call, async (attempt) => {
    const [device] = await attempt.watch(['deviceTokens', digest(token)]);
    if (device?.userId === call.caller.id) attempt.remove('deviceTokens', device.id);
  });
