import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { Emblem } from '@/components/Emblem';
import type { IconName } from '@/components/Icon';
import { Item } from '@/components/Item';
import { Row } from '@/components/Layout';
import { ItemPanel } from '@/components/Panel';
import { Txt } from '@/components/Txt';
import type { SetUpStep } from '@/hooks/useSetUp';
import { useWords } from '@/i18n/Words';
import { AddChargersSheet } from '@/screens/admin/chargers/AddChargersSheet';
import { usePosters } from '@/screens/admin/chargers/usePosters';
import { corner, space, themed } from '@/theme';

import { PresetSheet } from './PresetSheet';

const STEPS: [SetUpStep, IconName][] = [
  ['charger', 'flash'],
  ['rules', 'options'],
  ['posters', 'qr-code'],
  ['neighbours', 'people'],
];

export function SetUpChecklist({ done }: { done: Record<SetUpStep, boolean> }) {
  const navigation = useNavigation();
  const { t } = useWords();
  const styles = useStyles();
  const posters = usePosters();
  const [sheet, setSheet] = useState<'charger' | 'rules' | null>(null);
  const doneCount = STEPS.filter(([step]) => done[step]).length;
  const [next] = STEPS.find(([step]) => !done[step]) ?? [];

  const addCharger = () => setSheet('charger');
  const take: Record<SetUpStep, () => void> = {
    charger: done.charger ? () => navigation.navigate('Home', { screen: 'Chargers' }) : addCharger,
    rules: () => (done.rules ? navigation.navigate('Rules') : setSheet('rules')),
    posters: done.charger ? posters.print : addCharger,
    neighbours: () => navigation.navigate('Home', { screen: 'Members' }),
  };

  return (
    <>
      <View style={styles.card}>
        <Txt kind="overline" colour="nightLabel">
          {t('setUp.progress', { done: doneCount, total: STEPS.length })}
        </Txt>
        <Txt kind="title" colour="nightHeading" role="heading" aria-level={2}>
          {t('setUp.title')}
        </Txt>
        <Txt colour="nightBody">{t('setUp.pitch')}</Txt>
        <Row gap={1} aria-hidden style={styles.progress}>
          {STEPS.map(([step], index) => (
            <View key={step} style={[styles.segment, index < doneCount && styles.filled]} />
          ))}
        </Row>
      </View>
      <ItemPanel>
        {STEPS.map(([step, icon]) => (
          <Item
            key={step}
            lead={
              <Emblem
                icon={done[step] ? 'checkmark' : icon}
                tone={done[step] || step === next ? 'green' : 'neutral'}
              />
            }
            title={t(`setUp.step.${step}`)}
            titleColour={done[step] ? 'quiet' : undefined}
            detail={t(done[step] ? 'common.done' : `setUp.hint.${step}`)}
            onPress={step === 'posters' && posters.isLoading ? undefined : take[step]}
          />
        ))}
      </ItemPanel>
      {sheet === 'charger' && <AddChargersSheet onClose={() => setSheet(null)} />}
      {sheet === 'rules' && <PresetSheet onClose={() => setSheet(null)} />}
    </>
  );
}

const useStyles = themed((palette) => ({
  card: {
    gap: space[1],
    padding: space[4],
    borderRadius: corner.panel,
    backgroundColor: palette.night,
  },
  progress: { marginTop: space[2] },
  segment: { flex: 1, height: 6, borderRadius: corner.pill, backgroundColor: palette.nightVeil },
  filled: { backgroundColor: palette.nightAction },
}));
