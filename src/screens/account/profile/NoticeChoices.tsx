import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { Linking, Platform } from 'react-native';

import type { NoticeToggles, User } from '@domain/model/people';

import { Item } from '@/components/Item';
import { Labelled } from '@/components/Labelled';
import { ItemPanel } from '@/components/Panel';
import { ToggleItem } from '@/components/ToggleItem';
import { Txt } from '@/components/Txt';
import { useAnnounce } from '@/hooks/useAction';
import { useUpdateProfile } from '@/hooks/useProfileChanges';
import { useWords } from '@/i18n/Words';
import { PermissionBanner } from '@/screens/account/PermissionBanner';
import { useOffline } from '@/stores/connection';

const NAMES = ['reminders', 'queue', 'opportunities', 'building', 'email'] as const;

/** From Android 14, reminders may ring late unless the person allows exact alarms. */
const needsAlarmConsent = () => Platform.OS === 'android' && Platform.Version >= 34;

interface ChoiceProps {
  name: keyof NoticeToggles;
  detail: string;
  toggles: NoticeToggles;
  /** What to show until the server agrees, or null to go back to what it holds. */
  onWanted(toggles: NoticeToggles | null): void;
}

function Choice({ name, detail, toggles, onWanted }: ChoiceProps) {
  const { t } = useWords();
  const isOffline = useOffline();
  const update = useUpdateProfile();
  const announce = useAnnounce();

  async function change(isOn: boolean) {
    if (update.pending) return;
    const wanted = { ...toggles, [name]: isOn };
    onWanted(wanted);
    if (!announce(await update.run({ toggles: wanted }))) onWanted(null);
  }

  return (
    <ToggleItem
      title={t(`profile.toggle.${name}`)}
      detail={detail}
      value={toggles[name]}
      disabled={isOffline}
      onChange={change}
    />
  );
}

export function NoticeChoices({ user }: { user: User }) {
  const { t } = useWords();
  const [wanted, setWanted] = useState<NoticeToggles | null>(null);
  if (wanted && isEqual(wanted, user.toggles)) setWanted(null);
  const detailOf = (name: keyof NoticeToggles) =>
    t(`profile.toggleHint.${name === 'email' && !user.emailConfirmed ? 'unconfirmed' : name}`);

  return (
    <Labelled label={t('common.inbox')}>
      <PermissionBanner />
      <ItemPanel>
        {NAMES.map((name) => (
          <Choice
            key={name}
            name={name}
            detail={detailOf(name)}
            toggles={wanted ?? user.toggles}
            onWanted={setWanted}
          />
        ))}
        {needsAlarmConsent() && (
          <Item
            title={t('inbox.permission.exact')}
            detail={t('inbox.permission.exactHint')}
            onPress={() => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')}
          />
        )}
      </ItemPanel>
      <Txt kind="small">{t('profile.togglesNote')}</Txt>
    </Labelled>
  );
}
