import { setStringAsync } from 'expo-clipboard';
import { createURL } from 'expo-linking';
import { Platform, Share } from 'react-native';

import { Failed } from './failure';

export const joinLink = (code: string): string => createURL(`join/${code}`);

export async function copyText(text: string): Promise<void> {
  if (!(await setStringAsync(text))) throw new Failed({ reason: 'unknown' });
}

/** Many browsers have no share sheet, so there the text is copied. */
export async function shareText(message: string): Promise<'shared' | 'copied'> {
  if (Platform.OS === 'web') return copyText(message).then(() => 'copied');
  await Share.share({ message });
  return 'shared';
}
