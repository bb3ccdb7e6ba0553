import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import QRCode from 'qrcode';

import { BROWSER } from './browser';
import { LOCAL } from '../../../dev/stack/command';

const FILM = path.join(LOCAL, 'camera.y4m');
const SIDE = 640;
const MODULE = 8;
const [BLACK, WHITE, NO_COLOUR] = [16, 200, 128];

/** Options for `test.use`: a Chromium whose camera shows whatever `holdUp` was last given. */
export const WITH_CAMERA = {
  permissions: ['camera'],
  launchOptions: {
    ...BROWSER,
    args: [
      ...BROWSER.args,
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${FILM}`,
    ],
  },
};

/** Films a QR code as one grey frame. The camera shows it from the next time that it starts. */
export async function holdUp(text: string) {
  const { modules } = QRCode.create(text);
  const margin = (SIDE - modules.size * MODULE) / 2;
  const light = Buffer.alloc(SIDE * SIDE, WHITE);
  for (let y = 0; y < modules.size * MODULE; y++) {
    for (let x = 0; x < modules.size * MODULE; x++) {
      const isDark = modules.get(Math.floor(y / MODULE), Math.floor(x / MODULE));
      if (isDark) light[(margin + y) * SIDE + margin + x] = BLACK;
    }
  }
  const header = Buffer.from(`YUV4MPEG2 W${SIDE} H${SIDE} F5:1 Ip A1:1 C420jpeg\nFRAME\n`);
  await mkdir(LOCAL, { recursive: true });
  await writeFile(FILM, Buffer.concat([header, light, Buffer.alloc(light.length / 2, NO_COLOUR)]));
}
