import { useWindowDimensions } from 'react-native';

const ROOMY_WIDTH = 375;

/** False on a narrow phone or with large text, where a row's extras give their room to its words. */
export function useIsRoomy(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= ROOMY_WIDTH;
}
