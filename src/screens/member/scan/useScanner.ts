import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { CHARGER_CODE_LENGTH, tidyCode } from '@domain/text/codes';

import { useBuilding } from '@/hooks/useBuilding';
import { useScannedCode, type Errand } from '@/hooks/useScannedCode';
import { useWords } from '@/i18n/Words';
import { useOffline } from '@/stores/connection';
import { showToast } from '@/stores/toast';
import { useSteadyCallback } from '@/utils/useSteadyCallback';

import { useCodeEntry } from './useCodeEntry';

const WRONG_CODE = ['wrong_charger', 'charger_code_unknown'];

/** Takes codes from the camera and the keyboard, and follows each to its end. */
export function useScanner(errand: Errand | undefined) {
  const navigation = useNavigation();
  const { t } = useWords();
  const { chargerById } = useBuilding();
  const isOffline = useOffline();
  const entry = useCodeEntry();
  const { run, pending, failure, clearFailure, expected } = useScannedCode(errand);
  // The camera reports a code many times a second, and wrong tries are throttled.
  const [tried, setTried] = useState<string[]>([]);
  const [found, setFound] = useState<{ chargerId: string; code: string } | null>(null);

  function showReservation(reservationId: string, news?: 'checkedIn' | 'moved'): void {
    if (news) showToast(t(`scan.done.${news}`));
    // The member may have closed the scanner while the request was out.
    if (!navigation.isFocused()) return;
    navigation.dispatch(StackActions.popTo('Reservation', { reservationId }));
  }

  async function submit(code: string): Promise<void> {
    entry.forget();
    const outcome = await run(code);
    if (outcome.ok) {
      const { value } = outcome;
      if (value.kind === 'unreserved') setFound({ chargerId: value.chargerId, code });
      else showReservation(value.reservationId, value.kind === 'charging' ? undefined : value.kind);
    } else if (outcome.failure?.reason === 'offline' || outcome.failure?.reason === 'no_reply') {
      entry.keep(code);
    } else if (outcome.failure && WRONG_CODE.includes(outcome.failure.reason)) {
      entry.setCode('');
    }
  }

  const onScan = useSteadyCallback(({ data }: { data: string }) => {
    const code = tidyCode(data);
    if (pending || found || tried.includes(code)) return;
    setTried([...tried, code]);
    if (!isOffline) void submit(code);
    else if (code.length === CHARGER_CODE_LENGTH) entry.keep(code);
  });

  function restart(isTyping: boolean): void {
    clearFailure();
    setTried([]);
    entry.setTyping(isTyping);
  }

  const charger = found && chargerById.get(found.chargerId);
  const walkUp = charger && {
    charger,
    code: found.code,
    onClose: () => setFound(null),
    onStarted(reservationId: string) {
      setFound(null);
      showReservation(reservationId, 'checkedIn');
    },
  };
  const purpose = errand?.moveTo ? 'move' : errand || expected ? 'checkIn' : 'any';
  return {
    errand,
    purpose,
    expected,
    pending,
    failure,
    code: entry.code,
    isTyping: entry.isTyping,
    canScanAgain: tried.length > 0 && !pending,
    walkUp,
    onScan,
    toCamera: () => restart(false),
    toKeyboard: () => restart(true),
    showReservation,
    type(code: string) {
      clearFailure();
      if (isOffline) entry.keep(code);
      else entry.setCode(code);
    },
    submitTyped() {
      if (entry.code.length === CHARGER_CODE_LENGTH && !isOffline) void submit(entry.code);
    },
  } as const;
}

export type Scanner = ReturnType<typeof useScanner>;
