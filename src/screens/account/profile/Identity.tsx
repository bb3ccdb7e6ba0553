import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { User } from '@domain/model/people';
import { dayLabel } from '@domain/time/labels';
import { dayOf } from '@domain/time/zone';

import { Emblem } from '@/components/Emblem';
import { Icon } from '@/components/Icon';
import { Item } from '@/components/Item';
import { Column, Row } from '@/components/Layout';
import { ItemPanel } from '@/components/Panel';
import { RoundButton } from '@/components/RoundButton';
import { Txt } from '@/components/Txt';
import { useWords } from '@/i18n/Words';
import { space } from '@/theme';

import { DetailsSheet, type Detail } from './DetailsSheet';

export function Identity({ user }: { user: User }) {
  const navigation = useNavigation();
  const { t, language, timeZone } = useWords();
  const [editing, setEditing] = useState<Detail | null>(null);
  const { emailConfirmed } = user;
  const month = dayLabel(dayOf(user.createdAt, timeZone), 'month', language);
  return (
    <>
      <ItemPanel>
        <Row gap={3} style={styles.person}>
          <Emblem initialsOf={user.name} size={56} />
          <Column gap={0} fill>
            <Txt kind="heading">{user.name}</Txt>
            <Txt kind="small">{t('profile.since', { month })}</Txt>
          </Column>
          <RoundButton
            icon="create-outline"
            label={t('profile.edit')}
            onPress={() => setEditing('name')}
          />
        </Row>
        <Item
          lead={<Emblem icon="mail" tone={emailConfirmed ? 'green' : 'warning'} />}
          title={user.email}
          detail={t(emailConfirmed ? 'profile.emailConfirmed' : 'profile.emailUnconfirmed')}
          trail={emailConfirmed ? <Icon name="shield-checkmark" size={18} colour="action" /> : null}
          onPress={emailConfirmed ? undefined : () => navigation.navigate('ConfirmEmail')}
        />
        <Item
          lead={<Emblem icon="car-sport" />}
          title={user.plate ?? t('profile.addPlate')}
          detail={t('profile.plate')}
          onPress={() => setEditing('plate')}
        />
      </ItemPanel>
      {editing && <DetailsSheet user={user} focus={editing} onClose={() => setEditing(null)} />}
    </>
  );
}

const styles = StyleSheet.create({ person: { paddingVertical: space[3] } });
