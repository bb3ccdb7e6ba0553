import { RULE_BOUNDS } from '@domain/rules/bounds';
import { presetOf } from '@domain/rules/changes';
import { RULE_PRESETS } from '@domain/rules/presets';

import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { FailureNote } from '@/components/FailureNote';
import { Item } from '@/components/Item';
import { Labelled } from '@/components/Labelled';
import { ItemPanel } from '@/components/Panel';
import { Tag } from '@/components/Tag';
import { Txt } from '@/components/Txt';
import { useCallable } from '@/hooks/useAction';
import { useBuilding } from '@/hooks/useBuilding';
import { useWords } from '@/i18n/Words';
import type { ScreenProps } from '@/navigation/routes';
import { Screen } from '@/screens/common/Screen';
import { ZoneNote } from '@/screens/common/StandingNotes';
import { useDiscardGuard } from '@/screens/common/useDiscardGuard';
import { COUNT_GROUPS, useRuleWording } from '@/screens/common/useRuleWording';
import { showToast } from '@/stores/toast';

import { CountRule } from './CountRule';
import { DurationRule } from './DurationRule';
import { DaytimeCap, OpenHours } from './HourRules';
import { PresetChoice } from './PresetChoice';
import { useRulesDraft, type RulesDraft } from './useRulesDraft';

/** What the draft adds up to, or the first field that keeps it from being saved. */
function Effect({ draft }: { draft: RulesDraft }) {
  const { t } = useWords();
  const { summary } = useRuleWording(draft.values);
  const [rule] = draft.outOfBounds;
  if (rule) {
    const field = t(`rules.label.${rule}`);
    return <Callout tone="danger" text={t('rules.outOfBounds', { field, ...RULE_BOUNDS[rule] })} />;
  }
  return (
    <Txt kind="small" colour="body" centred maxFontSizeMultiplier={1.4}>
      {summary}
    </Txt>
  );
}

export function RulesScreen({ navigation }: ScreenProps<'Rules'>) {
  const { t, format } = useWords();
  const { rules } = useBuilding();
  const draft = useRulesDraft();
  const update = useCallable('updateRules');
  const hasChanges = Object.keys(draft.changes).length > 0;
  // A new building's administrator can also agree to the defaults.
  const offersToKeep = !hasChanges && rules.reviewedAt === null;
  const guard = useDiscardGuard(hasChanges);

  async function save(): Promise<void> {
    if (!(await update.run({ condoId: rules.condoId, rules: draft.changes })).ok) return;
    guard.release();
    showToast(t('rules.saved'));
    if (navigation.isFocused()) navigation.goBack();
  }

  const footer = (
    <>
      {update.failure ? <FailureNote failure={update.failure} /> : <Effect draft={draft} />}
      <Button
        label={t(offersToKeep ? 'rules.keep' : 'rules.save')}
        disabled={draft.outOfBounds.length > 0 || !(hasChanges || offersToKeep)}
        pending={update.pending}
        needsConnection
        onPress={save}
      />
    </>
  );

  return (
    <Screen title={t('rules.title')} footer={footer}>
      <Labelled label={t('rules.presets')}>
        <PresetChoice
          value={presetOf(draft.values)}
          onChange={(preset) => draft.edit(RULE_PRESETS[preset])}
        />
      </Labelled>
      <Labelled label={t('rules.group.length')}>
        <ItemPanel>
          <DurationRule rule="maxDurationMin" draft={draft} />
          <DaytimeCap draft={draft} />
          <Item
            title={t('rules.label.slotMinutes')}
            detail={t('rules.says.slotMinutes')}
            trail={
              <Tag
                tone="neutral"
                label={t('rules.fixed', { duration: format.duration(rules.slotMinutes) })}
              />
            }
          />
        </ItemPanel>
      </Labelled>
      <Labelled label={t('rules.group.hours')}>
        <ItemPanel>
          <OpenHours draft={draft} />
        </ItemPanel>
        <ZoneNote />
      </Labelled>
      {COUNT_GROUPS.map(({ group, names }) => (
        <Labelled key={group} label={t(`rules.group.${group}`)}>
          <ItemPanel>
            {names.map((rule) => (
              <CountRule key={rule} rule={rule} draft={draft} />
            ))}
          </ItemPanel>
        </Labelled>
      ))}
      <Callout text={t('rules.appliesToNew')} />
      {guard.question}
    </Screen>
  );
}
