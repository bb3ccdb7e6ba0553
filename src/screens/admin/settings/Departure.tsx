import { useState } from 'react';

import { Emblem } from '@/components/Emblem';
import { Item } from '@/components/Item';
import { ItemPanel } from '@/components/Panel';
import { useBuilding } from '@/hooks/useBuilding';
import { useIsOnlyMember } from '@/hooks/useSetUp';
import { useWords } from '@/i18n/Words';
import { LeaveSheet } from '@/screens/account/profile/LeaveSheet';
import { ConfirmCall } from '@/screens/common/ConfirmCall';

/** The last member cannot leave, and closes the condominium instead. */
export function Departure() {
  const { t } = useWords();
  const { condo, membership } = useBuilding();
  const way = useIsOnlyMember().data ? 'close' : 'leave';
  const [question, setQuestion] = useState<typeof way | null>(null);
  const dismiss = () => setQuestion(null);
  const { id: condoId, name } = condo;
  return (
    <>
      <ItemPanel>
        <Item
          lead={<Emblem icon={way === 'close' ? 'trash' : 'exit'} tone="danger" />}
          title={t(`settings.${way}`)}
          titleColour="danger"
          detail={t(`settings.${way}Hint`)}
          onPress={() => setQuestion(way)}
        />
      </ItemPanel>
      {question === 'leave' && <LeaveSheet membership={membership} onClose={dismiss} />}
      {question === 'close' && (
        <ConfirmCall
          callable="closeCondominium"
          request={{ condoId }}
          title={t('settings.closeTitle', { name })}
          consequence={t('settings.closeBody')}
          confirmLabel={t('settings.closeConfirm')}
          success={t('settings.closed', { name })}
          onClose={dismiss}
        />
      )}
    </>
  );
}
