import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { useAnnounce } from '@/hooks/useAction';
import { useApproveMembers } from '@/hooks/useRoster';
import { useWords } from '@/i18n/Words';

/** Stays above the list while requests are being ticked. */
export function ApprovalBar({ userIds, onEnd }: { userIds: string[]; onEnd(): void }) {
  const { t } = useWords();
  const announce = useAnnounce();
  const approval = useApproveMembers();
  const count = userIds.length;

  async function approve(): Promise<void> {
    if (announce(await approval.run(userIds), t('members.approvedSeveral', { count }))) onEnd();
  }

  return (
    <Row wrap>
      <Button look="secondary" label={t('common.cancel')} onPress={onEnd} />
      <Button
        label={t('members.approveTicked', { count })}
        disabled={count === 0 && !approval.pending}
        pending={approval.pending}
        needsConnection
        onPress={approve}
        style={styles.main}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ main: { flexGrow: 1, flexShrink: 1 } });
