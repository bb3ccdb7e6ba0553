import { useNavigation } from '@react-navigation/native';

import { Button, type ButtonProps } from '@/components/Button';
import { Column, Divider, Row } from '@/components/Layout';
import { Txt } from '@/components/Txt';
import { useWords } from '@/i18n/Words';

interface OtherWaysProps {
  /** What was typed so far, so that it need not be typed again. */
  email: string;
  /** Leads from signing in to signing up, or back. */
  other: Pick<ButtonProps, 'label' | 'onPress'>;
}

export function OtherWays({ email, other }: OtherWaysProps) {
  const navigation = useNavigation();
  const { t } = useWords();
  const line = (
    <Column fill>
      <Divider />
    </Column>
  );
  return (
    <Column>
      <Row gap={3}>
        {line}
        <Txt kind="overline">{t('auth.or')}</Txt>
        {line}
      </Row>
      <Button
        look="secondary"
        icon="keypad-outline"
        label={t('auth.useCode')}
        onPress={() => navigation.navigate('EmailCode', { purpose: 'signIn', email })}
      />
      <Button look="link" {...other} />
    </Column>
  );
}
