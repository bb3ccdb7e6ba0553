import { createInstance } from 'i18next';

import * as en from './locales/en';
import * as pt from './locales/pt';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation: { ...en } }, pt: { translation: { ...pt } } },
  initAsync: false,
  // React never treats text as markup. Printed pages escape what they are given.
  interpolation: { escapeValue: false },
});
