import { Linking, Platform } from 'react-native';

import { Callout } from '@/components/Callout';
import { useAskPermission, usePermission } from '@/hooks/usePermission';
import { useWords } from '@/i18n/Words';

/** Says that notices stay inside the app, and how to let them out. */
export function PermissionBanner() {
  const { t } = useWords();
  const permission = usePermission();
  const ask = useAskPermission();
  const isPhone = Platform.OS !== 'web';

  if (permission === 'denied') {
    const openSettings = {
      label: t('inbox.permission.openSettings'),
      onPress: () => void Linking.openSettings(),
    };
    return (
      <Callout
        tone="warning"
        icon="notifications-off-outline"
        title={t('inbox.permission.denied')}
        text={t(isPhone ? 'inbox.permission.deniedOnPhone' : 'inbox.permission.deniedInBrowser')}
        action={isPhone ? openSettings : undefined}
      />
    );
  }
  if (permission !== 'askable' || !isPhone) return null;
  return (
    <Callout
      tone="green"
      icon="notifications-outline"
      text={t('inbox.permission.invitation')}
      action={{ label: t('inbox.permission.allow'), pending: ask.pending, onPress: ask.run }}
    />
  );
}
