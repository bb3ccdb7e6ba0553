import { useNavigation } from '@react-navigation/native';

import { Button, type ButtonProps } from '@/components/Button';
import { useWords } from '@/i18n/Words';

/** Leads back from an inner screen to the member's reservations. */
export function SeeMineButton({ look }: Pick<ButtonProps, 'look'>) {
  const navigation = useNavigation();
  const { t } = useWords();
  return (
    <Button
      look={look}
      label={t('reservation.seeMine')}
      onPress={() => navigation.navigate('Home', { screen: 'Reservations' }, { pop: true })}
    />
  );
}
