import { File, Paths } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

interface TextFile {
  name: string;
  mimeType: string;
  /** Apple's name for the same type. */
  UTI: string;
  content: string;
}

/** In points. On iOS, expo-print defaults to none. A poster still has to fit a Letter page. */
const IOS_PAGE_MARGINS = { top: 20, bottom: 20, left: 40, right: 40 };

/** In a browser, expo-print would print the app's own page instead. */
function printFromFrame(html: string): void {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
  frame.onload = () => {
    frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow?.print();
  };
  document.body.append(frame);
}

function download({ name, mimeType, content }: TextFile): void {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
}

export async function print(html: string): Promise<void> {
  if (Platform.OS === 'web') return printFromFrame(html);
  await printAsync({ html, margins: IOS_PAGE_MARGINS }).catch((error: { code?: string }) => {
    // iOS reports a dialog that was closed without printing as an error.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

/** Opens the share sheet on a phone, and saves the file in a browser. */
export async function shareFile(file: TextFile): Promise<void> {
  if (Platform.OS === 'web') return download(file);
  const cached = new File(Paths.cache, file.name);
  cached.create({ overwrite: true });
  cached.write(file.content);
  await shareAsync(cached.uri, { mimeType: file.mimeType, UTI: file.UTI });
}
