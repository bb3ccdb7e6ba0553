import { Component, type PropsWithChildren } from 'react';

import { Button } from '@/components/Button';
import { useSpoken } from '@/components/Callout';
import { EmptyView } from '@/components/EmptyView';
import { useWords } from '@/i18n/Words';
import { useSession } from '@/stores/session';

import { Interlude } from './Interlude';

function Crashed({ onRestart }: { onRestart(): void }) {
  const { t } = useWords();
  const isInCondominium = useSession(({ condoId }) => condoId !== null);
  useSpoken(t('profile.crash.title'));

  // For a fault in the condominium's own home screen, which would only come back.
  function restartAtPicker() {
    useSession.setState({ condoId: null });
    onRestart();
  }

  return (
    <Interlude>
      <EmptyView drawing="charger" title={t('profile.crash.title')} text={t('profile.crash.text')}>
        <Button icon="refresh" label={t('profile.crash.restart')} onPress={onRestart} />
        {isInCondominium && (
          <Button look="secondary" label={t('profile.crash.toPicker')} onPress={restartAtPicker} />
        )}
      </EmptyView>
    </Interlude>
  );
}

export class CrashBoundary extends Component<PropsWithChildren<{ onCrash(error: Error): void }>> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: Error) {
    this.props.onCrash(error);
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <Crashed onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}
