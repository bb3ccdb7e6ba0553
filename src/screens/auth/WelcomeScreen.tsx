import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Emblem } from '@/components/Emblem';
import { Column, Row } from '@/components/Layout';
import { Mark } from '@/components/Mark';
import { Txt } from '@/components/Txt';
import { useIsInvited } from '@/hooks/useInvitation';
import { useWords } from '@/i18n/Words';
import type { ScreenProps } from '@/navigation/routes';
import { useChoices } from '@/stores/choices';
import { space } from '@/theme';

import { NightScene } from './NightScene';

const PROMISES = [
  { name: 'book', icon: 'calendar' },
  { name: 'queue', icon: 'hourglass' },
  { name: 'scan', icon: 'scan' },
] as const;

function LanguageButton() {
  const { t, language } = useWords();
  const other = language === 'en' ? 'pt' : 'en';
  return (
    <Button
      look="secondary"
      compact
      icon="globe-outline"
      label={t('welcome.language', { lng: other })}
      onPress={() => useChoices.setState({ language: other })}
    />
  );
}

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useWords();
  const isInvited = useIsInvited();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <Row wrap>
          <Mark />
          <Txt kind="heading" style={styles.name}>
            {t('common.appName')}
          </Txt>
          <LanguageButton />
        </Row>
        <Column gap={4} style={styles.pitch}>
          <NightScene />
          <Txt kind="display" role="heading" maxFontSizeMultiplier={1.3} style={styles.motto}>
            {t('welcome.motto')}
          </Txt>
          {isInvited && (
            <Callout tone="green" icon="mail-open-outline" text={t('welcome.invited')} />
          )}
          <Column>
            {PROMISES.map(({ name, icon }) => (
              <Row key={name} gap={3}>
                <Emblem icon={icon} />
                <Column gap={0} fill>
                  <Txt kind="strong">{t(`welcome.${name}`)}</Txt>
                  <Txt kind="small">{t(`welcome.${name}Detail`)}</Txt>
                </Column>
              </Row>
            ))}
          </Column>
        </Column>
      </ScrollView>
      <Column gap={2} style={styles.actions}>
        <Button label={t('auth.signUp')} onPress={() => navigation.navigate('SignUp')} />
        <Button
          look="secondary"
          label={t('auth.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </Column>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, gap: space[3], paddingHorizontal: space[4], paddingTop: space[3] },
  name: { flexGrow: 1 },
  pitch: { flexGrow: 1, justifyContent: 'space-evenly' },
  motto: { marginTop: space[1] },
  actions: { padding: space[4] },
});
