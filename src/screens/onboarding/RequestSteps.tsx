import type { Membership } from '@domain/model/people';
import { listed } from '@domain/text/labels';

import { Emblem } from '@/components/Emblem';
import { Item } from '@/components/Item';
import { ItemPanel } from '@/components/Panel';
import { useWords } from '@/i18n/Words';

/** What has happened to a pending request, and what comes next. */
export function RequestSteps({ request }: { request: Membership }) {
  const { t, format } = useWords();
  const unit = request.unit && t('members.unit', { unit: request.unit });
  return (
    <ItemPanel>
      <Item
        lead={<Emblem icon="checkmark" />}
        title={t('waiting.sent')}
        detail={listed(format.when(request.requestedAt), unit)}
      />
      <Item
        lead={<Emblem icon="hourglass" tone="warning" />}
        title={t('waiting.review')}
        detail={t('waiting.reviewDetail')}
      />
      <Item
        lead={<Emblem icon="flash" tone="neutral" />}
        title={t('waiting.book')}
        titleColour="quiet"
        detail={t('waiting.bookDetail')}
      />
    </ItemPanel>
  );
}
