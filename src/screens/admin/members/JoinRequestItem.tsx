import { useNavigation } from '@react-navigation/native';

import type { Membership } from '@domain/model/people';

import { Button } from '@/components/Button';
import { Emblem } from '@/components/Emblem';
import { Item } from '@/components/Item';
import { RoundButton } from '@/components/RoundButton';
import { useWords } from '@/i18n/Words';
import { useClock } from '@/stores/clock';
import { useOffline } from '@/stores/connection';

import { useDecision } from './useDecision';

export function JoinRequestItem({ request }: { request: Membership }) {
  const { userId, name, unit, emailConfirmed } = request;
  const navigation = useNavigation();
  const { t, format } = useWords();
  const isOffline = useOffline();
  const age = useClock((now) => format.ago(request.requestedAt, now));
  const decision = useDecision(request);
  const asked = unit ? `${t('members.unit', { unit })} · ${age}` : age;
  return (
    <>
      <Item
        lead={<Emblem initialsOf={name} tone={emailConfirmed ? 'green' : 'warning'} />}
        title={name}
        detail={emailConfirmed ? asked : `${asked}\n${t('members.unconfirmed')}`}
        onPress={() => navigation.navigate('Member', { userId })}
        actions={
          <>
            <RoundButton
              icon="close"
              label={t('members.rejectName', { name })}
              disabled={isOffline || decision.approval.pending}
              onPress={decision.askToReject}
            />
            <Button compact {...decision.approval} />
          </>
        }
      />
      {decision.question}
    </>
  );
}
