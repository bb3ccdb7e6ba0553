import { Platform, ScrollView, type ScrollViewProps } from 'react-native';

/** In a browser it is a tab stop, so that a page without controls scrolls by keyboard. */
export function Scroller(props: ScrollViewProps) {
  const tabIndex = Platform.OS === 'web' ? 0 : undefined;
  return <ScrollView keyboardShouldPersistTaps="handled" tabIndex={tabIndex} {...props} />;
}
