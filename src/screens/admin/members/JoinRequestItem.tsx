import { useNavigation } from '@react-navigation/native';

import type { Membership } from '@domain/model/people';

import { Button } from '@/components/Button';
import { Item } from '@/components/Item';
import { RoundButton } from '@/components/RoundButton';
import { useWords } from '@/i18n/Words';
import { useOffline } from '@/stores/connection';

import { useDecision } from './useDecision';
import { usePersonLines } from './usePersonLines';

export function JoinRequestItem({ request }: { request: Membership }) {
  const navigation = useNavigation();
  const { t } = useWords();
  const isOffline = useOffline();
  const decision = useDecision(request);
  return (
    <>
      <Item
        {...usePersonLines(request)}
        onPress={() => navigation.navigate('Member', { userId: request.userId })}
        actions={
          <>
            <RoundButton
              icon="close"
              label={t('members.rejectName', { name: request.name })}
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
