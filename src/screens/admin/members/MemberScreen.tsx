import { FlatList, StyleSheet } from 'react-native';

import type { Membership } from '@domain/model/people';

import { Button } from '@/components/Button';
import { EmptyView } from '@/components/EmptyView';
import { Column, Row } from '@/components/Layout';
import { Loaded } from '@/components/Loaded';
import { PanelSlice } from '@/components/Panel';
import { Txt } from '@/components/Txt';
import { useMember, useMemberRecord } from '@/hooks/useRoster';
import { useWords } from '@/i18n/Words';
import type { ScreenProps } from '@/navigation/routes';
import { ReservationItem } from '@/screens/admin/schedule/ReservationItem';
import { LIST_PADDING, Screen } from '@/screens/common/Screen';
import { space } from '@/theme';

import { MemberActions } from './MemberActions';
import { MemberBlock } from './MemberBlock';
import { MemberCard } from './MemberCard';
import { useDecision } from './useDecision';

function Decision({ request }: { request: Membership }) {
  const { t } = useWords();
  const { approval, askToReject, question } = useDecision(request);
  return (
    <Row wrap>
      <Button look="secondary" label={t('members.reject')} needsConnection onPress={askToReject} />
      <Button {...approval} style={styles.main} />
      {question}
    </Row>
  );
}

function MemberRecord({ member }: { member: Membership }) {
  const { t } = useWords();
  const record = useMemberRecord(member.userId);
  const isMember = member.status === 'approved';
  const reservations = record.data ?? [];
  return (
    <FlatList
      data={reservations}
      renderItem={({ item, index }) => (
        <PanelSlice isFirst={index === 0} isLast={index === reservations.length - 1}>
          <ReservationItem reservation={item} />
        </PanelSlice>
      )}
      ListHeaderComponent={
        <Column>
          <MemberCard member={member} />
          <MemberBlock member={member} />
          {isMember && <MemberActions member={member} />}
          {reservations.length > 0 && (
            <Txt kind="overline" role="heading" aria-level={2} style={styles.heading}>
              {t('member.record')}
            </Txt>
          )}
        </Column>
      }
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <Loaded resource={record} panels={1}>
          {() =>
            isMember && (
              <EmptyView
                drawing="calendar"
                title={t('member.noRecord')}
                text={t('member.noRecordHint')}
              />
            )
          }
        </Loaded>
      }
      keyboardShouldPersistTaps="handled"
      onEndReached={record.showMore}
      contentContainerStyle={LIST_PADDING}
    />
  );
}

export function MemberScreen({ route }: ScreenProps<'Member'>) {
  const { t } = useWords();
  const resource = useMember(route.params.userId);
  const member = resource.data;
  return (
    <Screen
      title={t('member.title')}
      holdsList={Boolean(member)}
      footer={member?.status === 'pending' && <Decision request={member} />}
    >
      <Loaded resource={resource}>
        {(found) =>
          found ? (
            <MemberRecord member={found} />
          ) : (
            <EmptyView
              drawing="people"
              title={t('common.deletedAccount')}
              text={t('member.gone')}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  main: { flexGrow: 1 },
  header: { marginBottom: space[2] },
  heading: { marginTop: space[1] },
});
