import type { ComponentProps } from 'react';

import type { Membership } from '@domain/model/people';

import { Callout } from '@/components/Callout';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useWords } from '@/i18n/Words';
import { enterCondominium } from '@/navigation/enter';

interface DepartureSheetProps extends ComponentProps<typeof ConfirmSheet> {
  /** Set once the server has refused, because this membership is the last administrator's. */
  lastAdminOf: Membership | undefined;
}

/** Confirms leaving or deleting, and shows a last administrator the two ways forward. */
export function DepartureSheet({ lastAdminOf, ...question }: DepartureSheetProps) {
  const { t } = useWords();
  if (!lastAdminOf) return <ConfirmSheet {...question} />;

  const open = (screen: 'Members' | 'Settings') => {
    question.onClose();
    enterCondominium(lastAdminOf.condoId, 'manage', { name: 'Home', params: { screen } });
  };
  return (
    <ConfirmSheet
      title={t('profile.lastAdmin.title')}
      consequence={t('profile.lastAdmin.text', { name: lastAdminOf.condoName })}
      look="primary"
      confirmLabel={t('profile.lastAdmin.appoint')}
      onConfirm={() => open('Members')}
      onClose={question.onClose}
    >
      <Callout
        text={t('profile.lastAdmin.alone')}
        action={{ label: t('common.tab.Settings'), onPress: () => open('Settings') }}
      />
    </ConfirmSheet>
  );
}
