import { StyleSheet } from 'react-native';

import { countingStrikes } from '@domain/booking/strikes';
import type { Membership } from '@domain/model/people';

import { Callout } from '@/components/Callout';
import { Emblem } from '@/components/Emblem';
import { Column, Divider, Row } from '@/components/Layout';
import { Panel } from '@/components/Panel';
import { Tag } from '@/components/Tag';
import { Txt } from '@/components/Txt';
import { useSetting } from '@/hooks/useBuilding';
import { useBlocks } from '@/hooks/useRoster';
import { useWords } from '@/i18n/Words';
import type { Tone } from '@/theme';

const TONES = {
  admin: 'blue',
  member: 'green',
  pending: 'warning',
  rejected: 'neutral',
  removed: 'neutral',
} satisfies Record<string, Tone>;

function Fact({ label, value }: { label: string; value: string | null }) {
  const { t } = useWords();
  return (
    <Row wrap accessible style={styles.fact}>
      <Txt colour="quiet" style={styles.text}>
        {label}
      </Txt>
      <Txt kind={value ? 'strong' : 'body'} style={styles.text}>
        {value ?? t('member.notGiven')}
      </Txt>
    </Row>
  );
}

export function MemberCard({ member }: { member: Membership }) {
  const { name, role, status, requestedAt } = member;
  const { t, format } = useWords();
  const { now, rules } = useSetting();
  const isBlocked = useBlocks().has(member.userId);
  const isMember = status === 'approved';
  const tone = TONES[isMember ? role : status];
  const noShows = { used: countingStrikes(member.strikes, now).length, limit: rules.noShowLimit };
  return (
    <Panel>
      <Row gap={3}>
        <Emblem initialsOf={name} size={56} tone={tone} />
        <Column gap={1} fill>
          <Txt kind="heading" role="heading" aria-level={2}>
            {name}
          </Txt>
          <Row>
            <Tag
              tone={tone}
              label={t(isMember ? `common.role.${role}` : `member.status.${status}`)}
            />
          </Row>
        </Column>
      </Row>
      <Divider />
      <Fact label={t('field.email')} value={member.email} />
      {!member.emailConfirmed && (
        <Callout
          tone="warning"
          title={t('members.unconfirmed')}
          text={t('member.unconfirmedHint')}
        />
      )}
      <Fact label={t('field.unit')} value={member.unit} />
      <Fact label={t('field.plate')} value={member.plate} />
      {isMember ? (
        <>
          <Fact label={t('member.since')} value={format.date(requestedAt, 'month')} />
          <Fact
            label={t(isBlocked ? 'houseRules.noShowsSince' : 'houseRules.noShows')}
            value={t('houseRules.used', noShows)}
          />
        </>
      ) : (
        <Fact label={t('member.asked')} value={format.ago(requestedAt, now)} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  fact: { justifyContent: 'space-between', rowGap: 0 },
  text: { flexShrink: 1 },
});
