import { Condo, book } from '../../dev/sandbox/Condo';
import { at, justBefore } from '../support/time';
import { crashAfterCommits } from './support/faults';
import { dump } from './support/invariants';
import { outcome, refusal, scenario } from './support/scenario';

scenario(
  'a request waits for approval, and survives a new invite code',
  async ({ sandbox, condo, condoId, helena, c1, about, membership, noticesOf }) => {
    const marta = await sandbox.signUp('Marta Reis');
    const typed = ` ${condo.inviteCode.replace(/^..../, '$&-').toLowerCase()}`;
    expect(await marta.call('joinWithCode', { code: typed, unit: ' 4B ' })).toEqual({ condoId });
    await condo.askToJoin(marta);
    expect(await membership(marta)).toMatchObject({
      status: 'pending',
      role: 'member',
      unit: '4B',
    });
    expect(await noticesOf(helena)).toMatchObject([
      { body: 'Marta Reis (4B) asks to join Jacaranda Court.' },
    ]);
    expect(await outcome(book(marta, c1, at('18:00')))).toBe('not_member');

    const { inviteCode } = await helena.call('regenerateInviteCode', { condoId });
    expect(inviteCode).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
    expect(await outcome(condo.askToJoin(marta))).toBe('invite_code_unknown');
    await helena.call('decideMembership', { ...about(marta), decision: 'approve' });
    expect(await outcome(book(marta, c1, at('18:00')))).toBe('ok');
  },
);

scenario(
  'the invite code does not demote someone who is already in',
  async ({ condo, helena, membership }) => {
    await condo.askToJoin(helena);
    expect(await membership(helena)).toMatchObject({ status: 'approved', role: 'admin' });
  },
);

scenario(
  'a withdrawn request can be made again at once, a rejected one after 24 hours',
  async ({ sandbox, condo, condoId, helena, about, topicsOf }) => {
    const marta = await condo.askToJoin(await sandbox.signUp('Marta Reis'));
    const reject = () =>
      outcome(helena.call('decideMembership', { ...about(marta), decision: 'reject' }));
    await marta.call('leaveCondominium', { condoId });
    expect(await reject()).toBe('request_gone');
    await condo.askToJoin(marta);
    expect(await reject()).toBe('ok');
    expect(await topicsOf(marta)).toEqual(['rejected']);

    await marta.call('leaveCondominium', { condoId });
    sandbox.now = justBefore('Wed 09:00');
    expect(await refusal(condo.askToJoin(marta))).toMatchObject({
      reason: 'ask_again_later',
      at: at('Wed 09:00'),
    });
    sandbox.now = at('Wed 09:00');
    expect(await outcome(condo.askToJoin(marta))).toBe('ok');
  },
);

scenario(
  'approving several passes over those who are no longer asking',
  async ({ sandbox, condo, condoId, helena, membership }) => {
    const people = await Promise.all(
      ['A', 'B', 'C'].map(async (name) => condo.askToJoin(await sandbox.signUp(name))),
    );
    await people[1].call('leaveCondominium', { condoId });
    await helena.call('approveMembers', {
      condoId,
      userIds: [...people.map(({ uid }) => uid), 'nobody'],
    });
    expect((await Promise.all(people.map(membership))).map(({ status }) => status)).toEqual([
      'approved',
      'removed',
      'approved',
    ]);
  },
);

scenario('guessing invite codes is throttled', async ({ sandbox, condo }) => {
  const guesser = await sandbox.signUp('Guesser');
  for (let n = 0; n < 10; n++) {
    expect(await outcome(guesser.call('joinWithCode', { code: `WRONG/0${n}` }))).toBe(
      'invite_code_unknown',
    );
  }
  expect(await refusal(condo.askToJoin(guesser))).toEqual({
    code: 'resource-exhausted',
    reason: 'throttled',
    waitSeconds: 3600,
  });
});

scenario(
  'a removal cancels what lies ahead, even if its call dies',
  async ({
    sandbox,
    condo,
    helena,
    ana,
    c1,
    about,
    plugIn,
    queue,
    reservation,
    entry,
    topicsOf,
  }) => {
    const active = await plugIn(ana, c1, '09:00');
    const future = await book(ana, c1, at('Wed 18:00'));
    const waiting = await queue(ana, 'Thu 12:00');
    await sandbox
      .as(helena.token, crashAfterCommits(1, sandbox.server))
      .call('removeMember', about(ana));
    expect(await reservation(future)).toMatchObject({ status: 'booked' });

    await sandbox.passTo(at('09:01'));
    expect(await reservation(future)).toMatchObject({ status: 'cancelled' });
    expect(await entry(waiting)).toMatchObject({ status: 'left' });
    expect(await topicsOf(ana)).toEqual(['removed', 'cancelled']);
    expect(await outcome(condo.askToJoin(ana))).toBe('ask_again_later');
    expect(await reservation(active)).toMatchObject({ status: 'active' });
    await sandbox.passTo(at('11:00'));
    expect(await reservation(active)).toMatchObject({ status: 'completed' });
  },
);

scenario(
  'the last administrator has to appoint another before going',
  async ({ condo, helena, ana, condoId, about, membership }) => {
    const exits = [
      ['leaveCondominium', { condoId }],
      ['setRole', { ...about(helena), role: 'member' }],
      ['removeMember', about(helena)],
      ['deleteAccount', {}],
    ];
    for (const [name, request] of exits) {
      expect(await refusal(helena.call(name, request))).toMatchObject({
        reason: 'last_admin',
        label: 'Jacaranda Court',
      });
    }
    await helena.call('setRole', { ...about(ana), role: 'admin' });
    await helena.call('leaveCondominium', { condoId });
    await condo.askToJoin(helena);
    expect(await membership(helena)).toMatchObject({ role: 'member', status: 'pending' });
  },
);

scenario(
  'the only member can close a condominium, which deletes all of it and no other',
  async ({ sandbox, helena, ana, bruno, c1, condoId, about, miss, queue }) => {
    const office = await Condo.register(ana, { name: 'Office' });
    await ana.call('reportProblem', { ...(await miss(ana, c1, '10:00')), kind: 'dispute' });
    await book(helena, c1, at('18:00'));
    await queue(helena, 'Wed 10:00');
    expect(await outcome(helena.call('closeCondominium', { condoId }))).toBe('others_remain');
    for (const member of [ana, bruno]) await helena.call('removeMember', about(member));
    await helena.call('closeCondominium', { condoId });
    const left = JSON.stringify(await dump(sandbox));
    expect(left).not.toContain(condoId);
    expect(left).toContain(office.inviteCode);
  },
);
