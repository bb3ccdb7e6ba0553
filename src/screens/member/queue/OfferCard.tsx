import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Countdown } from '@/components/Countdown';
import { Touchable } from '@/components/Touchable';
import { Txt } from '@/components/Txt';
import { useAnnounce } from '@/hooks/useAction';
import { useBuilding } from '@/hooks/useBuilding';
import { useAcceptOffer, useOffer } from '@/hooks/useOffer';
import { useWords } from '@/i18n/Words';
import { useClock } from '@/stores/clock';
import { corner, size, space, themed } from '@/theme';

function OfferFor({ entryId }: { entryId: string }) {
  const navigation = useNavigation();
  const { t, format } = useWords();
  const styles = useStyles();
  const { chargerById } = useBuilding();
  const announce = useAnnounce();
  const accept = useAcceptOffer((reservationId) =>
    navigation.navigate('Reservation', { reservationId }),
  );
  const offer = useOffer(entryId).data;
  const expiresAt = offer?.offerExpiresAt ?? 0;
  const isOpen = useClock((now) => now < expiresAt);
  if (!offer || !isOpen) return null;

  const slot = format.slot(offer);
  const charger = chargerById.get(offer.chargerId)?.label;
  return (
    <View style={styles.card}>
      <Touchable
        label={t('queue.offer.spoken', { charger, slot, time: format.time(expiresAt) })}
        onPress={() => navigation.navigate('Queue')}
        style={styles.summary}
      >
        <View style={styles.line}>
          <Txt kind="overline" colour="nightLabel" maxFontSizeMultiplier={1.4}>
            {t('queue.offer.held')}
          </Txt>
          <Countdown until={expiresAt} kind="label" colour="nightHeading" />
        </View>
        <Txt kind="strong" colour="nightHeading" maxFontSizeMultiplier={1.4}>
          {slot}
        </Txt>
        <Txt kind="small" colour="nightBody" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {charger}
        </Txt>
      </Touchable>
      <Button
        look="night"
        compact
        label={t('queue.offer.acceptBriefly')}
        needsConnection
        pending={accept.pending}
        onPress={() => accept.run(entryId).then(announce)}
      />
    </View>
  );
}

/** A queue offer, on top of every tab for as long as it is open. */
export function OfferCard() {
  const { queueEntryId } = useBuilding().membership;
  return queueEntryId !== null && <OfferFor entryId={queueEntryId} />;
}

const useStyles = themed((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space[2],
    marginHorizontal: space[4],
    marginBottom: space[3],
    paddingLeft: space[4],
    padding: space[3],
    borderRadius: corner.panel,
    backgroundColor: palette.night,
  },
  summary: { flex: 1, minHeight: size.touch },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space[2] },
}));
