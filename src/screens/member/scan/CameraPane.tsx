import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Row } from '@/components/Layout';
import { useWords } from '@/i18n/Words';

import { Instruction } from './Instruction';
import { ScanNote } from './ScanNote';
import { Viewfinder } from './Viewfinder';

export function CameraPane(props: ComponentProps<typeof Viewfinder>) {
  const { scanner } = props;
  const { expected } = scanner;
  const { t, format } = useWords();
  return (
    <>
      <Viewfinder {...props} />
      <Instruction
        text={expected ? t('scan.aimAt', { charger: expected.label }) : t('scan.aim')}
        hint={expected ? format.charger(expected) : t('scan.aimHint')}
      />
      <ScanNote scanner={scanner} />
      <Row wrap>
        {scanner.canScanAgain && (
          <Button
            look="secondary"
            label={t('scan.again')}
            onPress={scanner.toCamera}
            style={styles.button}
          />
        )}
        <Button
          look="secondary"
          icon="keypad-outline"
          label={t('scan.type')}
          onPress={scanner.toKeyboard}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, maxWidth: '100%' } });
