import { useNavigation } from '@react-navigation/native';

import { notBlocked } from '@domain/booking/checks';
import { moveTargets } from '@domain/booking/turn';

import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Emblem } from '@/components/Emblem';
import { Item } from '@/components/Item';
import { Row } from '@/components/Layout';
import { Skeleton } from '@/components/Loaded';
import { Divided } from '@/components/Panel';
import { Sheet } from '@/components/Sheet';
import { Tag } from '@/components/Tag';
import { Txt } from '@/components/Txt';
import { useBuilding, useStanding } from '@/hooks/useBuilding';
import { useSituations } from '@/hooks/useTurn';
import { useWords } from '@/i18n/Words';
import { BlockNote } from '@/screens/common/StandingNotes';

import type { Placed } from './placed';

const MOST_SHOWN = 8;

/** The chargers that the reservation can move to. Choosing one opens the scanner. */
function MoveChoices({ reservation, charger, onChosen }: Placed & { onChosen(): void }) {
  const navigation = useNavigation();
  const { t, format } = useWords();
  const { chargers } = useBuilding();
  const standing = useStanding();
  const situationOn = useSituations(reservation);
  if (notBlocked(standing)) return <BlockNote />;
  if (!situationOn) return <Skeleton panels={1} />;

  const targets = moveTargets(reservation, charger, chargers.map(situationOn));
  if (targets.length === 0) return <Callout text={t('trouble.nowhereToMove')} />;

  function choose(moveTo: string): void {
    onChosen();
    navigation.navigate('Scanner', { reservationId: reservation.id, moveTo });
  }

  return (
    <>
      <Txt>{t('trouble.moveHint')}</Txt>
      <Divided>
        {targets.slice(0, MOST_SHOWN).map((target) => {
          const fits = target.connector === charger.connector;
          const warning = fits ? undefined : t('trouble.otherConnector');
          return (
            <Item
              key={target.id}
              lead={<Emblem icon="flash" tone={fits ? 'green' : 'neutral'} />}
              title={target.label}
              detail={format.charger(target)}
              spokenTrail={warning}
              onPress={() => choose(target.id)}
            >
              {warning && (
                <Row>
                  <Tag label={warning} tone="warning" />
                </Row>
              )}
            </Item>
          );
        })}
      </Divided>
    </>
  );
}

interface MoveSheetProps extends Placed {
  /** It follows straight on a report, and says that this was sent. */
  followsReport?: boolean;
  onClose(): void;
}

export function MoveSheet({ reservation, charger, followsReport, onClose }: MoveSheetProps) {
  const { t } = useWords();
  const stay = t('trouble.stay', { charger: charger.label });
  return (
    <Sheet
      title={t('trouble.moveTitle')}
      onClose={onClose}
      footer={<Button look="secondary" label={stay} onPress={onClose} />}
    >
      {followsReport && <Callout tone="green" icon="checkmark-circle" text={t('trouble.sent')} />}
      <MoveChoices reservation={reservation} charger={charger} onChosen={onClose} />
    </Sheet>
  );
}
