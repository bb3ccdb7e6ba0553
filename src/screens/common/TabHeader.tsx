import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Layout';
import { Mark } from '@/components/Mark';
import { RoundButton } from '@/components/RoundButton';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { useBuilding } from '@/hooks/useBuilding';
import { useMode } from '@/hooks/useMode';
import { useWords } from '@/i18n/Words';
import { useSession } from '@/stores/session';
import { size, space } from '@/theme';

import { InboxButton } from './InboxButton';
import { useIsRoomy } from './useIsRoomy';

function ModeSwitch() {
  const { t } = useWords();
  const other = useMode() === 'book' ? 'manage' : 'book';
  const button = {
    icon: 'swap-horizontal',
    label: t(`common.mode.${other}`),
    onPress: () => void useSession.setState({ mode: other }),
  } as const;
  return useIsRoomy() ? (
    <Button {...button} look="secondary" compact style={styles.mode} />
  ) : (
    <RoundButton {...button} />
  );
}

/** With a title, the condominium's name stands beneath it. Without, it leads, over the role. */
export const TabHeader = memo(function TabHeader({ title }: { title?: string }) {
  const navigation = useNavigation();
  const { t } = useWords();
  const { condo, membership, isAdmin } = useBuilding();
  const switchLabel = t('common.switchCondominium', { name: condo.name });
  return (
    <View style={styles.header}>
      <View role="heading" style={styles.heading}>
        <Touchable
          label={title ? `${title}, ${switchLabel}` : switchLabel}
          onPress={() => navigation.navigate('Picker')}
          style={styles.identity}
        >
          <Mark />
          <Column gap={0} fill>
            <Row gap={1}>
              <Txt
                kind="heading"
                numberOfLines={title ? 2 : 1}
                maxFontSizeMultiplier={1.4}
                style={styles.title}
              >
                {title ?? condo.name}
              </Txt>
              {!title && <Icon name="chevron-down" size={14} />}
            </Row>
            <Txt kind="overline" numberOfLines={1} maxFontSizeMultiplier={1.4}>
              {title ? condo.name : t(`common.role.${membership.role}`)}
            </Txt>
          </Column>
        </Touchable>
      </View>
      {isAdmin && <ModeSwitch />}
      <InboxButton />
    </View>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space[4],
    paddingVertical: space[3],
  },
  heading: { flex: 1, minWidth: 0 },
  identity: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flexShrink: 1, lineHeight: 22 },
  mode: { paddingHorizontal: 9 },
});
