import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { RULE_PRESETS } from '@domain/rules/presets';
import { MINUTE, SECOND } from '@domain/time/units';

import { drawMove } from './moves';
import { assertFreedTimeOffered, assertLimitsHeld, assertSettled } from './oracle';
import { Condo } from '../../../dev/sandbox/Condo';
import { dice } from '../../../dev/sandbox/habits';
import { Sandbox } from '../../../dev/sandbox/Sandbox';
import { runSweep } from '../../../functions/src/engine/sweep';
import { Crash, crashAfterCommits } from '../support/faults';
import { assertConsistent, dump } from '../support/invariants';
import { logDeadlockRisks } from '../support/locks';

const timeZone = 'Europe/Oslo';
/** The clocks go back on the night after. */
const FIRST_DAY = Date.parse('2027-10-30T08:00+02:00');
const MOVES_AT_ONCE = 5;

async function build(sandbox: Sandbox) {
  const condo = await Condo.register(await sandbox.signUp('Admin'), { timeZone });
  const [station, yard] = [
    await condo.addStation('Garage', 'U1'),
    await condo.addStation('Yard', 'Outside'),
  ];
  const bays = [
    await condo.addCharger(station, 'P1'),
    await condo.addCharger(yard, 'P2', 30, 'ccs2'),
  ];
  const members = [];
  for (let n = 0; n < 18; n++) {
    members.push(await condo.admit(await sandbox.signUp(`Member ${n}`)));
    await members[n].call('registerDevice', { token: `phone ${n}`, platform: 'ios' });
  }
  return { condo, station, bays, members };
}

/** A crash is one of the faults. Anything else but a refusal is a finding. */
const tolerate = (error) =>
  error instanceof Crash || error.details?.reason ? null : Promise.reject(error);

/**
 * Plays that many random moves, five at once, under faults, and checks the data after each round.
 * The seed fixes the dice. Who wins each race is up to the emulator. Gives the successes by callable.
 */
export async function simulate(seed: number, moveCount: number) {
  const die = dice(seed);
  // Faults are drawn in an order that races decide, so they must not advance the moves' generator.
  const faultRandom = dice(seed + 1);
  const sandbox = new Sandbox(FIRST_DAY, `demo-${randomUUID()}`);
  logDeadlockRisks(sandbox.server);
  const building = await build(sandbox);
  const load = () => dump(sandbox, { except: ['notifications', 'activity', 'deviceTokens'] });
  const server = () =>
    faultRandom.chance(0.15)
      ? crashAfterCommits(faultRandom.between(1, 3), sandbox.server)
      : sandbox.server;

  const pushed = [];
  const failRandomly = async () => assert.ok(faultRandom.chance(0.8), 'The sender is down');
  sandbox.server.mail = { send: failRandomly };
  sandbox.server.push = {
    send: (_, { id, topic }) => pushed.push(`${topic} ${id}`) && failRandomly(),
  };

  const successes = {};
  const acknowledged = new Set();
  async function play([person, name, request]) {
    const reply = await sandbox.as(person.token, server()).call(name, request).catch(tolerate);
    if (reply !== null) successes[name] = (successes[name] ?? 0) + 1;
    if (reply?.reservationId) acknowledged.add(reply.reservationId);
  }
  function playUnderFaults(move) {
    if (die.chance(0.1)) return Promise.all([play(move), play(move)]);
    const isReplyLost = die.chance(0.1);
    return play(move).then(() => isReplyLost && play(move));
  }

  let before = await load();
  let moves = [];
  try {
    for (let played = 0; played < moveCount; played += MOVES_AT_ONCE) {
      const nextStart = Math.min(
        ...before.reservations.flatMap(({ status, start }) =>
          status === 'booked' && start > sandbox.now ? start : [],
        ),
      );
      const later =
        sandbox.now +
        die.between(1, die.chance(0.5) ? 20 : 900) * MINUTE +
        die.between(0, 59) * SECOND;
      sandbox.now = die.chance(0.8) ? Math.min(nextStart, later) : later;
      if (die.chance(0.04)) {
        const preset = die.pick(Object.values(RULE_PRESETS));
        await building.condo.setRules({ ...preset, maxPerDayPerUser: die.between(1, 2) });
      }

      for (moves = []; moves.length < MOVES_AT_ONCE;) {
        const move = drawMove(building, before, sandbox.now, die);
        if (move) moves.push(move);
      }
      const sweeps = Array.from({ length: die.between(0, 2) }, () =>
        runSweep(server()).catch(tolerate),
      );
      await Promise.all([...moves.map(playUnderFaults), ...sweeps]);
      const catchesUp = die.chance(0.7);
      if (catchesUp) await sandbox.passTo(sandbox.now);

      const after = await load();
      const setting = { now: sandbox.now, timeZone, rules: after.rules[0] };
      assertConsistent(after, sandbox.now);
      assertLimitsHeld(before, after, setting);
      if (catchesUp) assertSettled(after, sandbox.now);
      if (catchesUp) assertFreedTimeOffered(before, after, setting);
      for (const id of acknowledged)
        assert.ok(
          after.reservations.some((each) => each.id === id),
          `${id} was lost`,
        );
      assert.equal(
        pushed.find((id, index) => pushed.indexOf(id) < index),
        undefined,
      );
      assert.equal(
        sandbox.errors.find(({ event }) => event !== 'delivery_failed'),
        undefined,
      );
      before = after;
    }
  } catch (error) {
    const round = moves.map(([, name]) => name).join(', ');
    throw new Error(
      `Seed ${seed}, ${new Date(sandbox.now).toISOString()}, after ${round}: ${error.stack}`,
    );
  } finally {
    await sandbox.wipe();
    await sandbox.close();
  }
  return { successes, days: Math.round((sandbox.now - FIRST_DAY) / (1440 * MINUTE)) };
}
