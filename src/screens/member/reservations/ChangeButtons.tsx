import { useState } from 'react';

import type { Reservation } from '@domain/model/reservations';

import { Button, type ButtonProps } from '@/components/Button';
import { Row } from '@/components/Layout';
import { useBuilding } from '@/hooks/useBuilding';
import { useWords } from '@/i18n/Words';
import { ConfirmCall } from '@/screens/common/ConfirmCall';
import { openEdit } from '@/stores/reserveSheet';
import { SchemeContext, themed, useScheme } from '@/theme';

function CancelSheet({ reservation, onClose }: { reservation: Reservation; onClose(): void }) {
  const { t, format } = useWords();
  const charger = useBuilding().chargerById.get(reservation.chargerId)?.label;
  const slot = format.slot(reservation);

  return (
    <ConfirmCall
      callable="cancelReservation"
      request={{ reservationId: reservation.id }}
      title={t('reservations.cancel.title')}
      consequence={t('reservations.cancel.consequence', { charger, slot })}
      confirmLabel={t('reservations.cancel.confirm')}
      keepLabel={t('reservations.cancel.keep')}
      success={t('reservations.cancel.done')}
      onClose={onClose}
    />
  );
}

interface ChangeButtonsProps {
  reservation: Reservation;
  /** What they stand on. */
  ground: 'page' | 'card' | 'night';
}

/** Edit and Cancel, for a reservation that has not started. */
export function ChangeButtons({ reservation, ground }: ChangeButtonsProps) {
  const { t, format } = useWords();
  const styles = useStyles();
  const scheme = useScheme();
  const [isCancelling, setCancelling] = useState(false);
  const slot = format.slot(reservation);
  const button = {
    look: 'secondary',
    needsConnection: true,
    compact: ground !== 'page',
    style: [ground !== 'card' && styles.wide, ground === 'night' && styles.veiled],
  } satisfies Partial<ButtonProps>;
  return (
    <Row wrap>
      <SchemeContext value={ground === 'night' ? 'dark' : scheme}>
        <Button
          {...button}
          icon="create-outline"
          label={t('common.edit')}
          spokenLabel={t('reservations.editSlot', { slot })}
          onPress={() => openEdit(reservation)}
        />
        <Button
          {...button}
          label={t('common.cancel')}
          spokenLabel={t('reservations.cancelSlot', { slot })}
          onPress={() => setCancelling(true)}
        />
      </SchemeContext>
      {isCancelling && (
        <CancelSheet reservation={reservation} onClose={() => setCancelling(false)} />
      )}
    </Row>
  );
}

const useStyles = themed((palette) => ({
  wide: { flexGrow: 1, minWidth: '40%' },
  veiled: { backgroundColor: palette.nightVeil, borderWidth: 0 },
}));
