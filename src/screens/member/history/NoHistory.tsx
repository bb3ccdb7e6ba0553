import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { useWords } from '@/i18n/Words';

import type { Filter } from './filters';

export function NoHistory({ filter }: { filter: Filter }) {
  const navigation = useNavigation();
  const { t } = useWords();
  const topic = filter === 'all' ? 'completed' : filter;
  return (
    <EmptyView
      drawing={topic === 'completed' ? 'chart' : 'tick'}
      title={t(`history.none.${topic}`)}
      text={t(`history.none.${topic}Hint`)}
    >
      {topic === 'completed' && (
        <Button
          label={t('reservations.findTime')}
          onPress={() => navigation.navigate('Home', { screen: 'Availability' })}
        />
      )}
    </EmptyView>
  );
}
