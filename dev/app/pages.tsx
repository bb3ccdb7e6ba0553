import { useEffect, useState } from 'react';

import { MINUTE, SECOND, type Instant } from '@domain/time/units';

import { Button } from '@/components/Button';
import { Emblem } from '@/components/Emblem';
import { FailureNote } from '@/components/FailureNote';
import { Item } from '@/components/Item';
import { Row } from '@/components/Layout';
import { Divided } from '@/components/Panel';
import { Pill } from '@/components/Pill';
import { Txt } from '@/components/Txt';
import { useAction } from '@/hooks/useAction';
import { useWords } from '@/i18n/Words';
import { serverNow, setServerNow, useNow } from '@/stores/clock';

import { TEST_LOGINS, TEST_PASSWORD } from '../logins';
import type { CaughtMail } from '../protocol';
import type { Emulators } from './emulators';

type PageProps = Emulators & { onDone(): void };

const JUMPS_MIN = [5, 15, 60, 360, 1440];

export function LoginsPage({ services, onDone }: PageProps) {
  const signIn = useAction(async (email: string) => {
    await services.auth.signOut();
    await services.auth.signIn(email, TEST_PASSWORD);
    onDone();
  });
  return (
    <>
      <Divided>
        {Object.values(TEST_LOGINS).map(({ name, email, about }) => (
          <Item
            key={email}
            lead={<Emblem initialsOf={name} />}
            title={name}
            detail={`${about} · ${email}`}
            onPress={() => signIn.run(email)}
          />
        ))}
      </Divided>
      <FailureNote failure={signIn.failure} />
    </>
  );
}

export function MailPage({ readMail }: PageProps) {
  const [mails, setMails] = useState<CaughtMail[]>([]);
  useEffect(() => {
    const read = () => readMail().then(setMails, () => undefined);
    void read();
    const timer = setInterval(read, 2 * SECOND);
    return () => clearInterval(timer);
  }, [readMail]);

  if (mails.length === 0) return <Txt>No mail has been caught yet.</Txt>;
  return (
    <Divided>
      {mails.map(({ to, subject, text }, index) => (
        <Item
          key={index}
          title={subject}
          detail={`To ${to}\n${text.trim().replaceAll('\n\n', '\n')}`}
        />
      ))}
    </Divided>
  );
}

export function ClockPage({ callDev }: PageProps) {
  const { format } = useWords();
  const now = useNow();
  const move = useAction(async (to: Instant | null) => {
    setServerNow((await callDev('devSetClock', { now: to })).now);
    await callDev('devTick', {});
  });
  return (
    <>
      <Txt kind="heading">{format.moment(now)}</Txt>
      <Txt kind="small">The app and the server move together, and scheduled work runs at once.</Txt>
      <Row wrap>
        {JUMPS_MIN.map((minutes) => (
          <Pill
            key={minutes}
            label={`+ ${format.duration(minutes)}`}
            disabled={move.pending}
            onPress={() => move.run(serverNow() + minutes * MINUTE)}
          />
        ))}
      </Row>
      <Button look="secondary" label="Back to the real time" onPress={() => move.run(null)} />
      <FailureNote failure={move.failure} />
    </>
  );
}
