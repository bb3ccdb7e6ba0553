import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useWords } from '@/i18n/Words';
import { useOffline } from '@/stores/connection';
import { corner, themed } from '@/theme';

import { Button } from './Button';
import { EmptyView } from './EmptyView';
import { Column, Row } from './Layout';
import { Panel } from './Panel';

export function Skeleton({ panels = 3 }: { panels?: number }) {
  const { t } = useWords();
  const styles = useStyles();
  return (
    <Column role="progressbar" aria-label={t('common.loading')} accessible>
      {Array.from({ length: panels }, (_, index) => (
        <Panel key={index}>
          <Row gap={3}>
            <View style={[styles.bone, styles.emblem]} />
            <Column gap={2} fill>
              <View style={[styles.bone, styles.title]} />
              <View style={[styles.bone, styles.detail]} />
            </Column>
          </Row>
          <View style={[styles.bone, styles.strip]} />
        </Panel>
      ))}
    </Column>
  );
}

interface Awaited<T> {
  data: T | undefined;
  failed: boolean;
  retry(): void;
}

/** What stands in for data that is not there: a skeleton, an error with a retry, or "offline". */
export function NotLoaded({ resource, panels }: { resource: Awaited<unknown>; panels?: number }) {
  const { t } = useWords();
  if (useOffline()) {
    return (
      <EmptyView drawing="cloud" title={t('common.notSavedTitle')} text={t('common.notSaved')} />
    );
  }
  if (!resource.failed) return <Skeleton panels={panels} />;
  return (
    <EmptyView drawing="cloud" title={t('common.loadFailed')} text={t('common.loadFailedHint')}>
      <Button look="secondary" icon="refresh" label={t('common.retry')} onPress={resource.retry} />
    </EmptyView>
  );
}

interface LoadedProps<T> {
  resource: Awaited<T>;
  panels?: number;
  children(data: T): ReactNode;
}

export function Loaded<T>({ resource, panels, children }: LoadedProps<T>) {
  const { data } = resource;
  return data === undefined ? <NotLoaded resource={resource} panels={panels} /> : children(data);
}

const useStyles = themed((palette) => ({
  bone: { borderRadius: corner.tile, backgroundColor: palette.inset },
  emblem: { width: 40, height: 40 },
  title: { width: '45%', height: 14 },
  detail: { width: '75%', height: 10 },
  strip: { height: 22 },
}));
