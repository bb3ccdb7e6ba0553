import { StackActions, useNavigation } from '@react-navigation/native';

import { queueWishFrom } from '@domain/booking/wishes';

import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { EmptyView } from '@/components/EmptyView';
import type { Failure } from '@/hooks/useAction';
import { useWords } from '@/i18n/Words';
import { SeeMineButton } from '@/screens/common/SeeMineButton';

import type { WishDraft } from './useWishDraft';

/** These are about the member, not about what was entered. */
const STANDING_REASONS: Failure['reason'][] = ['blocked', 'daily_limit', 'upcoming_limit'];

/** Says what leaves no proposal: a full garage, a limit, or the wish itself. */
export function NoProposals({ draft, refusal }: { draft: WishDraft; refusal: Failure | null }) {
  const navigation = useNavigation();
  const { t, format } = useWords();
  const openQueue = () =>
    navigation.dispatch(StackActions.replace('Queue', { wish: queueWishFrom(draft.wish) }));

  if (!refusal) {
    return (
      <EmptyView drawing="people" title={t('smart.noFit')} text={t('smart.noFitHint')}>
        <Button label={t('availability.joinQueue')} onPress={openQueue} />
      </EmptyView>
    );
  }
  if (!STANDING_REASONS.includes(refusal.reason)) {
    const reset = { label: t('smart.reset'), onPress: draft.reset };
    return <Callout tone="danger" text={format.failure(refusal)} action={reset} />;
  }
  return (
    <EmptyView
      drawing="calendar"
      title={t(refusal.reason === 'blocked' ? 'smart.blocked' : 'smart.atLimit')}
      text={format.failure(refusal)}
    >
      <SeeMineButton look="secondary" />
    </EmptyView>
  );
}
