import { StyleSheet, View } from 'react-native';

import { CHARGER_CODE_LENGTH } from '@domain/text/codes';

import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { CodeBoxes } from '@/components/CodeBoxes';
import { Emblem } from '@/components/Emblem';
import type { Camera } from '@/hooks/useCamera';
import { useWords } from '@/i18n/Words';
import { space } from '@/theme';

import { Instruction } from './Instruction';
import { ScanNote } from './ScanNote';
import type { Scanner } from './useScanner';

interface TypingPaneProps {
  camera: Camera;
  scanner: Scanner;
}

/** The way back to the camera, or why there is none. */
function CameraOffer({ camera: { state, allow }, scanner }: TypingPaneProps) {
  const { t } = useWords();
  if (state === 'ready' || state === 'starting') {
    const label = t('scan.useCamera');
    return <Button look="link" icon="scan" label={label} onPress={scanner.toCamera} />;
  }
  return (
    <Callout
      icon="camera-outline"
      text={t(`scan.camera.${state}`)}
      action={state === 'absent' ? undefined : { label: t(`scan.allow.${state}`), onPress: allow }}
    />
  );
}

export function TypingPane({ camera, scanner }: TypingPaneProps) {
  const { code, expected } = scanner;
  const { t } = useWords();
  return (
    <>
      <View style={styles.emblem}>
        <Emblem icon="keypad" size={56} />
      </View>
      <Instruction
        text={expected ? t('scan.typeAt', { charger: expected.label }) : t('scan.typeAny')}
        hint={t('scan.typeHint')}
      />
      <CodeBoxes
        kind="letters"
        label={t('scan.code')}
        length={CHARGER_CODE_LENGTH}
        value={code}
        invalid={scanner.failure !== null}
        autoFocus={code === ''}
        onChange={scanner.type}
        onSubmit={scanner.submitTyped}
      />
      <ScanNote scanner={scanner} />
      <Button
        label={t(`scan.submit.${scanner.purpose}`)}
        disabled={code.length < CHARGER_CODE_LENGTH}
        pending={scanner.pending}
        needsConnection
        onPress={scanner.submitTyped}
      />
      <CameraOffer camera={camera} scanner={scanner} />
    </>
  );
}

const styles = StyleSheet.create({ emblem: { alignSelf: 'center', marginTop: space[2] } });
