import { useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import type { Membership } from '@domain/model/people';

import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { SearchInput } from '@/components/Input';
import { Column, Row } from '@/components/Layout';
import { NotLoaded } from '@/components/Loaded';
import { PanelSlice } from '@/components/Panel';
import { Txt } from '@/components/Txt';
import { useBlocks } from '@/hooks/useRoster';
import { useWords } from '@/i18n/Words';
import { TabScreen, useTabPadding } from '@/screens/common/TabScreen';
import { size, space } from '@/theme';

import { ApprovalBar } from './ApprovalBar';
import { InviteCard } from './InviteCard';
import { JoinRequestItem } from './JoinRequestItem';
import { MemberItem } from './MemberItem';
import { RequestTick } from './RequestTick';
import { useRosterSections, type RosterSection } from './useRosterSections';
import { useTicks } from './useTicks';

export function MembersScreen() {
  const { t, format } = useWords();
  const padding = useTabPadding();
  const [search, setSearch] = useState('');
  const sections = useRosterSections(search);
  const blocks = useBlocks();
  const ticks = useTicks();
  const isAlone = !search && sections.data?.flatMap(({ data }) => data).length === 1;

  function rowFor(person: Membership) {
    const { userId, status } = person;
    if (status === 'approved') return <MemberItem member={person} isBlocked={blocks.has(userId)} />;
    if (!ticks.userIds) return <JoinRequestItem request={person} />;
    const isTicked = ticks.userIds.includes(userId);
    return (
      <RequestTick request={person} isTicked={isTicked} onToggle={() => ticks.toggle(userId)} />
    );
  }

  const headingFor = ({ key, data }: RosterSection) => (
    <Row wrap gap={0} style={styles.heading}>
      <Txt kind="overline" role="heading" aria-level={2} style={styles.title}>
        {`${t(`members.${key}`)} · ${format.number(data.length)}`}
      </Txt>
      {key === 'requests' && data.length > 1 && !ticks.userIds && (
        <Button
          look="link"
          compact
          label={t('members.approveSeveral')}
          needsConnection
          onPress={() => ticks.begin(data)}
          style={styles.link}
        />
      )}
    </Row>
  );

  const nobody = sections.data ? (
    <EmptyView drawing="search" title={t('members.noMatch')} text={t('members.noMatchHint')} />
  ) : (
    <NotLoaded resource={sections} />
  );
  const alone = (
    <EmptyView drawing="people" title={t('members.alone')} text={t('members.aloneHint')} />
  );

  return (
    <TabScreen title={t('common.tab.Members')} holdsList>
      <Column gap={2} style={styles.tools}>
        <SearchInput label={t('members.search')} value={search} onChangeText={setSearch} />
        {ticks.userIds && <ApprovalBar userIds={ticks.userIds} onEnd={ticks.end} />}
      </Column>
      <SectionList<Membership, RosterSection>
        sections={sections.data ?? []}
        keyExtractor={({ id }) => id}
        renderSectionHeader={({ section }) => headingFor(section)}
        renderItem={({ item, index, section }) => (
          <PanelSlice isFirst={index === 0} isLast={index === section.data.length - 1}>
            {rowFor(item)}
          </PanelSlice>
        )}
        ListHeaderComponent={sections.data && !search && !ticks.userIds ? <InviteCard /> : null}
        ListEmptyComponent={nobody}
        ListFooterComponent={isAlone ? alone : null}
        stickySectionHeadersEnabled={false}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={padding}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  tools: { paddingHorizontal: space[4], paddingBottom: space[3] },
  heading: { minHeight: size.touch, marginTop: space[1], alignContent: 'center' },
  title: { flexGrow: 1, flexShrink: 1 },
  link: { paddingHorizontal: space[1] },
});
