import { useState } from 'react';

import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { Loaded } from '@/components/Loaded';
import { Panel } from '@/components/Panel';
import { RoundButton } from '@/components/RoundButton';
import { Txt } from '@/components/Txt';
import { useBuilding } from '@/hooks/useBuilding';
import { useCodeSharing, useInviteCode } from '@/hooks/useInviteCode';
import { useWords } from '@/i18n/Words';
import { ConfirmCall } from '@/screens/common/ConfirmCall';
import { corner, space, themed } from '@/theme';

function Invitation({ code }: { code: string }) {
  const { t } = useWords();
  const styles = useStyles();
  const { condo } = useBuilding();
  const { copy, share } = useCodeSharing(code);
  const [isAsking, setAsking] = useState(false);
  return (
    <Panel title={t('invite.title')}>
      <Row style={styles.box}>
        <Txt kind="title" colour="green" selectable maxFontSizeMultiplier={1.2} style={styles.code}>
          {code}
        </Txt>
        <RoundButton icon="copy-outline" label={t('invite.copy')} onPress={copy} />
      </Row>
      <Row wrap>
        <Button
          compact
          icon="share-outline"
          label={t('invite.share')}
          onPress={share}
          style={styles.button}
        />
        <Button
          compact
          look="secondary"
          icon="refresh"
          label={t('invite.regenerate')}
          needsConnection
          onPress={() => setAsking(true)}
          style={styles.button}
        />
      </Row>
      {isAsking && (
        <ConfirmCall
          callable="regenerateInviteCode"
          request={{ condoId: condo.id }}
          title={t('invite.regenerateTitle')}
          consequence={t('invite.regenerateBody', { code })}
          confirmLabel={t('invite.regenerateConfirm')}
          success={t('invite.regenerated')}
          onClose={() => setAsking(false)}
        />
      )}
    </Panel>
  );
}

export function InviteCard() {
  return (
    <Loaded resource={useInviteCode()} panels={1}>
      {(code) => code && <Invitation code={code.id} />}
    </Loaded>
  );
}

const useStyles = themed((palette) => ({
  box: {
    padding: space[2],
    paddingLeft: space[4],
    borderRadius: corner.control,
    backgroundColor: palette.greenTint,
  },
  code: { flex: 1, letterSpacing: 3 },
  button: { flexGrow: 1, flexShrink: 1 },
}));
