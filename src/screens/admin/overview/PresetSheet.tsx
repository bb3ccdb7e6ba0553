import { useState } from 'react';

import { RULE_PRESETS, type RulePreset } from '@domain/rules/presets';

import { useBuilding } from '@/hooks/useBuilding';
import { useWords } from '@/i18n/Words';
import { PresetChoice } from '@/screens/admin/rules/PresetChoice';
import { ConfirmCall } from '@/screens/common/ConfirmCall';

export function PresetSheet({ onClose }: { onClose(): void }) {
  const { t } = useWords();
  const { condo } = useBuilding();
  const [preset, setPreset] = useState<RulePreset>('standard');
  return (
    <ConfirmCall
      look="primary"
      title={t('setUp.step.rules')}
      consequence={t('setUp.rulesLater')}
      confirmLabel={t('setUp.useRules')}
      callable="updateRules"
      request={{ condoId: condo.id, rules: RULE_PRESETS[preset] }}
      success={t('setUp.rulesApplied')}
      onClose={onClose}
    >
      <PresetChoice value={preset} onChange={setPreset} />
    </ConfirmCall>
  );
}
