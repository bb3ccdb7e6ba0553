import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Membership } from '@domain/model/people';

import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { EmptyView } from '@/components/EmptyView';
import { NotLoaded } from '@/components/Loaded';
import { useMembership } from '@/hooks/useMembership';
import { useWords } from '@/i18n/Words';
import type { ScreenProps } from '@/navigation/routes';
import { openMembership } from '@/screens/common/openMembership';
import { Screen } from '@/screens/common/Screen';
import { showToast } from '@/stores/toast';
import { useSteadyCallback } from '@/utils/useSteadyCallback';

import { RequestSteps } from './RequestSteps';
import { useAskAgain } from './useAskAgain';
import { WithdrawSheet } from './WithdrawSheet';

function Pending({ request }: { request: Membership }) {
  const { t } = useWords();
  const [isWithdrawing, setWithdrawing] = useState(false);
  return (
    <Screen title={t('waiting.title')}>
      <EmptyView
        drawing="clock"
        title={t('waiting.pendingTitle')}
        text={t('waiting.pending', { name: request.condoName })}
      />
      <RequestSteps request={request} />
      <Button
        look="dangerLink"
        label={t('waiting.withdraw')}
        needsConnection
        onPress={() => setWithdrawing(true)}
      />
      {isWithdrawing && <WithdrawSheet request={request} onClose={() => setWithdrawing(false)} />}
    </Screen>
  );
}

function Rejected({ request, onDone }: { request: Membership; onDone(): void }) {
  const { t } = useWords();
  return (
    <Screen
      title={t('waiting.title')}
      footer={<Button label={t('waiting.toPicker')} onPress={onDone} />}
    >
      <EmptyView
        drawing="building"
        title={t('waiting.rejectedTitle')}
        text={t('waiting.rejected', { name: request.condoName })}
      />
      <Callout tone="warning" icon="time-outline" text={useAskAgain(request).text} />
    </Screen>
  );
}

export function WaitingScreen({ navigation, route }: ScreenProps<'Waiting'>) {
  const { t } = useWords();
  const isFocused = useIsFocused();
  const membership = useMembership(route.params.condoId);
  const request = membership.data;
  const toPicker = () => navigation.popTo('Picker');

  const isOver =
    request === null || request?.status === 'approved' || request?.status === 'removed';
  const moveOn = useSteadyCallback(() => {
    if (request?.status !== 'approved') return toPicker();
    showToast(t('waiting.approved', { name: request.condoName }));
    openMembership(request);
  });
  useEffect(() => {
    if (isOver && isFocused) moveOn();
  }, [isOver, isFocused, moveOn]);

  if (request?.status === 'pending') return <Pending request={request} />;
  if (request?.status === 'rejected') return <Rejected request={request} onDone={toPicker} />;
  return (
    <Screen title={t('waiting.title')}>
      <NotLoaded resource={membership} panels={1} />
    </Screen>
  );
}
