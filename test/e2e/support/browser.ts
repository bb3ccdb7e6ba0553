import { LOOPBACK } from '../../../dev/addresses';
import { currentPorts } from '../../../dev/stack/ports';
import { findChromium } from '../../../dev/stack/prerequisites';
import { ZONE } from '../../support/time';

export const BROWSER = {
  executablePath: findChromium(),
  args: [`--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK}, EXCLUDE localhost`],
};

export const PHONE = {
  baseURL: `http://${LOOPBACK}:${currentPorts().app}`,
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: ZONE,
  hasTouch: true,
  contextOptions: { reducedMotion: 'reduce' as const },
};
