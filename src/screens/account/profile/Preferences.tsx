import { LANGUAGES } from '@domain/model/people';

import { Labelled } from '@/components/Labelled';
import { Panel } from '@/components/Panel';
import { Switcher } from '@/components/Switcher';
import { useWords } from '@/i18n/Words';
import { useChoices } from '@/stores/choices';

export function Preferences() {
  const { t } = useWords();
  const choices = useChoices();
  const automatic = { value: null, label: t('profile.automatic') };
  return (
    <Panel>
      <Labelled label={t('profile.language')}>
        <Switcher
          label={t('profile.language')}
          options={[
            automatic,
            ...LANGUAGES.map((lng) => ({ value: lng, label: t('welcome.language', { lng }) })),
          ]}
          value={choices.language}
          onChange={(language) => useChoices.setState({ language })}
        />
      </Labelled>
      <Labelled label={t('profile.theme')}>
        <Switcher
          label={t('profile.theme')}
          options={[
            automatic,
            { value: 'light' as const, label: t('profile.light') },
            { value: 'dark' as const, label: t('profile.dark') },
          ]}
          value={choices.scheme}
          onChange={(scheme) => useChoices.setState({ scheme })}
        />
      </Labelled>
    </Panel>
  );
}
