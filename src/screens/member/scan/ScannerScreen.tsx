import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Row } from '@/components/Layout';
import { RoundButton } from '@/components/RoundButton';
import { Txt } from '@/components/Txt';
import { useCamera } from '@/hooks/useCamera';
import { useWords } from '@/i18n/Words';
import type { ScreenProps } from '@/navigation/routes';
import { TurnsElsewhere } from '@/screens/member/reservations/TurnsElsewhere';
import { SchemeContext, size, space, themed } from '@/theme';

import { CameraPane } from './CameraPane';
import { TypingPane } from './TypingPane';
import { useScanner } from './useScanner';
import { WalkUpSheet } from './WalkUpSheet';

interface FrameProps {
  title: string;
  torch: ReactNode;
  onClose(): void;
}

function Frame({ title, torch, onClose, children }: PropsWithChildren<FrameProps>) {
  const { t } = useWords();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {useIsFocused() && <StatusBar style="light" />}
      <Row style={[styles.bar, { marginTop: top }]}>
        <RoundButton look="night" icon="close" label={t('common.close')} onPress={onClose} />
        <Txt kind="heading" role="heading" centred style={styles.title}>
          {title}
        </Txt>
        <View style={styles.torch}>{torch}</View>
      </Row>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottom + space[4] }]}
      >
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

export function ScannerScreen({ navigation, route }: ScreenProps<'Scanner'>) {
  const { t } = useWords();
  const camera = useCamera();
  const scanner = useScanner(route.params);
  const [isTorchOn, setTorchOn] = useState(false);
  const showsCamera = !scanner.isTyping && ['starting', 'ready'].includes(camera.state);
  const torch = showsCamera && (
    <RoundButton
      look="night"
      icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
      label={t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
      onPress={() => setTorchOn(!isTorchOn)}
    />
  );
  return (
    <SchemeContext value="dark">
      <Frame title={t(`scan.title.${scanner.purpose}`)} torch={torch} onClose={navigation.goBack}>
        <TurnsElsewhere />
        {showsCamera ? (
          <CameraPane camera={camera} scanner={scanner} isTorchOn={isTorchOn} />
        ) : (
          <TypingPane camera={camera} scanner={scanner} />
        )}
      </Frame>
      {scanner.walkUp && <WalkUpSheet {...scanner.walkUp} />}
    </SchemeContext>
  );
}

const useStyles = themed((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
  bar: { paddingHorizontal: space[4], paddingVertical: space[3] },
  title: { flex: 1 },
  torch: { width: size.touch },
  content: { flexGrow: 1, gap: space[4], paddingHorizontal: space[4] },
}));
