import { useCameraPermissions } from 'expo-camera';
import { useEffect, useState } from 'react';
import { AppState, Linking } from 'react-native';

import { prepareQrDecoder } from '@/services/qrDecoder';

export interface Camera {
  /** `denied` can be asked again, and `barred` only changes in the phone's settings. */
  state: 'starting' | 'ready' | 'denied' | 'barred' | 'absent';
  allow(): void;
  onMountError(): void;
}

/** Asks for the camera, and says whether QR codes can be read with it. */
export function useCamera(): Camera {
  const [permission, ask, check] = useCameraPermissions({ request: true });
  const [reader, setReader] = useState<'starting' | 'ready' | 'absent'>('starting');
  const isBarred = permission?.granted === false && !permission.canAskAgain;

  useEffect(() => {
    prepareQrDecoder().then(
      () => setReader('ready'),
      () => setReader('absent'),
    );
  }, []);

  useEffect(() => {
    if (!isBarred) return;
    const backFromSettings = AppState.addEventListener('change', (state) => {
      if (state === 'active') void check();
    });
    return () => backFromSettings.remove();
  }, [isBarred, check]);

  function stateNow(): Camera['state'] {
    if (!permission) return 'starting';
    if (permission.granted) return reader;
    return isBarred ? 'barred' : 'denied';
  }

  return {
    state: stateNow(),
    allow: () => void (isBarred ? Linking.openSettings() : ask()),
    onMountError: () => setReader('absent'),
  };
}
