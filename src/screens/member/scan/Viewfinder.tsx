import { useIsFocused } from '@react-navigation/native';
import { CameraView, type BarcodeSettings } from 'expo-camera';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Camera } from '@/hooks/useCamera';
import { useWords } from '@/i18n/Words';
import { corner, themed, usePalette } from '@/theme';

import type { Scanner } from './useScanner';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };
const CORNERS = {
  d: 'M2 22V12A10 10 0 0 1 12 2h10M78 2h10a10 10 0 0 1 10 10v10M98 78v10a10 10 0 0 1-10 10H78M22 98H12A10 10 0 0 1 2 88V78',
  fill: 'none',
  strokeLinecap: 'round',
} as const;

interface ViewfinderProps {
  camera: Camera;
  scanner: Scanner;
  isTorchOn: boolean;
}

export function Viewfinder({ camera, scanner, isTorchOn }: ViewfinderProps) {
  const { t } = useWords();
  const styles = useStyles();
  const palette = usePalette();
  const isFocused = useIsFocused();
  return (
    <View style={styles.window}>
      {camera.state === 'ready' && isFocused && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <CameraView
            facing="back"
            enableTorch={isTorchOn}
            barcodeScannerSettings={QR_ONLY}
            onBarcodeScanned={scanner.onScan}
            onMountError={camera.onMountError}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <Svg width="68%" height="68%" viewBox="0 0 100 100" aria-hidden>
          {/* The dark edge keeps the marks visible on a white poster. */}
          <Path {...CORNERS} stroke={palette.scrim} strokeWidth={3.5} />
          <Path
            {...CORNERS}
            stroke={scanner.failure ? palette.danger : palette.nightAction}
            strokeWidth={2}
          />
        </Svg>
      </View>
      {scanner.pending && (
        <View style={[StyleSheet.absoluteFill, styles.overlay, styles.busy]}>
          <ActivityIndicator
            size="large"
            color={palette.nightHeading}
            aria-label={t('scan.checking')}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = themed((palette) => ({
  window: {
    flex: 1,
    minHeight: 200,
    borderRadius: corner.sheet,
    overflow: 'hidden',
    backgroundColor: palette.night,
  },
  overlay: { alignItems: 'center', justifyContent: 'center' },
  busy: { backgroundColor: palette.scrim },
}));
