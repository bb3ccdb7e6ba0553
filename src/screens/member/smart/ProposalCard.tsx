import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Proposal } from '@domain/booking/proposals';

import { Button } from '@/components/Button';
import { Item } from '@/components/Item';
import { Row } from '@/components/Layout';
import { Panel } from '@/components/Panel';
import { useBuilding } from '@/hooks/useBuilding';
import { useWords } from '@/i18n/Words';
import { SlotStrip } from '@/screens/common/SlotStrip';
import { space } from '@/theme';

import type { ProposalBooking } from './useProposalBooking';

interface ProposalCardProps {
  proposal: Proposal;
  isBest: boolean;
  booking: ProposalBooking;
}

/** A slot on its strip, one tap from being booked. Its children are tags that say why. */
export function ProposalCard(props: PropsWithChildren<ProposalCardProps>) {
  const { proposal, isBest, booking } = props;
  const { t, format } = useWords();
  const hasLargeText = useWindowDimensions().fontScale > 1.3;
  const charger = useBuilding().chargerById.get(proposal.chargerId);
  if (!charger) return null;
  const slot = format.slot(proposal);
  const isPicked = booking.underWay === proposal;
  const button = (
    <Button
      look={isBest ? 'primary' : 'secondary'}
      compact
      label={t('smart.book')}
      spokenLabel={t('smart.bookSlot', { charger: charger.label, slot })}
      needsConnection
      pending={isPicked}
      disabled={booking.underWay !== null && !isPicked}
      onPress={() => booking.book(proposal)}
    />
  );
  return (
    <Panel role="group" aria-label={`${charger.label}, ${slot}`} style={styles.card}>
      <Row gap={1} wrap>
        {props.children}
      </Row>
      <Item
        title={slot}
        detail={`${charger.label} · ${format.charger(charger)}`}
        {...(hasLargeText ? { actions: button } : { trail: button })}
      />
      <SlotStrip charger={charger} slot={proposal} />
    </Panel>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, padding: space[3] } });
