import { Asset } from 'expo-asset';
import { Platform } from 'react-native';

/** Phones decode QR codes themselves. In a browser, expo-camera would fetch a decoder from a CDN. */
export async function prepareQrDecoder(): Promise<void> {
  // In this form the bundler drops the whole branch, and so the decoder, from the phone builds.
  if (Platform.OS === 'web') {
    const { prepareZXingModule } = await import('barcode-detector');
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- how Metro names an asset
    const { uri } = Asset.fromModule(require('zxing-wasm/reader/zxing_reader.wasm'));
    prepareZXingModule({ overrides: { locateFile: () => uri } });
  }
}
