import { useState } from 'react';

import { RULE_PRESETS, type RulePreset } from '@domain/rules';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useCallable } from '@/hooks/useAction';
import { useBuilding } from '@/hooks/useBuilding';
import { useWords } from '@/i18n/Words';
import { PresetChoice } from '@/screens/admin/rules/PresetChoice';
import { showToast } from '@/stores/toast';

export function PresetSheet({ onClose }: { onClose(): void }) {
  const { t } = useWords();
  const { condo } = useBuilding();
  const [preset, setPreset] = useState<RulePreset>('standard');
  const update = useCallable('updateRules');

  async function apply(): Promise<void> {
    const { ok } = await update.run({ condoId: condo.id, rules: RULE_PRESETS[preset] });
    if (!ok) return;
    onClose();
    showToast(t('setUp.rulesApplied'));
  }

  return (
    <ConfirmSheet
      look="primary"
      title={t('setUp.step.rules')}
      consequence={t('setUp.rulesLater')}
      confirmLabel={t('setUp.useRules')}
      action={update}
      onConfirm={apply}
      onClose={onClose}
    >
      <PresetChoice value={preset} onChange={setPreset} />
    </ConfirmSheet>
  );
}
