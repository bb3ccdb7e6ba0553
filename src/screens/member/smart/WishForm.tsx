import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { WISH_PRESETS } from '@domain/booking/wishes';
import { listed } from '@domain/text/labels';

import { Row } from '@/components/Layout';
import { Shortcut } from '@/components/Shortcut';
import { Switcher } from '@/components/Switcher';
import { useWords } from '@/i18n/Words';
import { MomentInput } from '@/screens/common/MomentInput';

import { NeedInputs } from './NeedInputs';
import type { WishDraft } from './useWishDraft';

/** On anything smaller, the fields would push the best proposal out of view. */
const ROOMY = { width: 364, height: 640 };

export function WishForm({ draft }: { draft: WishDraft }) {
  const { wish, lastDay, changeWindow } = draft;
  const { t, format } = useWords();
  const { width, height, fontScale } = useWindowDimensions();
  const [isOpen, setOpen] = useState(
    width / fontScale >= ROOMY.width && height / fontScale >= ROOMY.height,
  );
  const summary = listed(
    format.duration(wish.durationMin),
    wish.connector && t(`common.connector.${wish.connector}`),
  );
  return (
    <>
      <Switcher
        label={t('smart.when')}
        options={WISH_PRESETS.map((value) => ({ value, label: t(`smart.preset.${value}`) }))}
        value={draft.preset}
        onChange={draft.choosePreset}
      />
      {isOpen ? (
        <>
          <Row gap={3} wrap>
            <MomentInput
              label={t('smart.earliestStart')}
              value={wish.earliestStart}
              last={lastDay}
              onChange={(earliestStart) => changeWindow({ earliestStart })}
            />
            <MomentInput
              label={t('smart.latestEnd')}
              value={wish.latestEnd}
              last={lastDay}
              onChange={(latestEnd) => changeWindow({ latestEnd })}
            />
          </Row>
          <NeedInputs need={wish} onChange={draft.changeNeed} />
        </>
      ) : (
        <Shortcut
          icon="options-outline"
          label={t('smart.adjust')}
          hint={summary}
          onPress={() => setOpen(true)}
        />
      )}
    </>
  );
}
