import type { TFunction } from 'i18next';
import { createContext, use, useMemo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import type { Language } from '@domain/model/people';
import type { Day } from '@domain/time/units';
import { dayOf } from '@domain/time/zone';

import { useClock } from '@/stores/clock';

import { i18n } from '.';
import { createFormats, type Formats } from './formats';
import { useLanguage } from './locale';

interface Words {
  t: TFunction;
  format: Formats;
  language: Language;
  timeZone: string;
  today: Day;
}

const WordsContext = createContext<Words | null>(null);

/** Caches the calls without `options`: a grid repeats the same few keys in every tile. */
function memoizeTranslations(translate: TFunction): TFunction {
  const cache: Record<string, string> = {};
  return ((key: never, options?: never) =>
    options ? translate(key, options) : (cache[key] ??= translate(key))) as TFunction;
}

/** Its descendants format times in `timeZone`. */
export function WordsProvider({ timeZone, children }: PropsWithChildren<{ timeZone: string }>) {
  const language = useLanguage();
  const { t: translate } = useTranslation(
    'translation',
    useMemo(() => ({ i18n, lng: language }), [language]),
  );
  const t = useMemo(() => memoizeTranslations(translate), [translate]);
  const today = useClock((now) => dayOf(now, timeZone));
  const words = useMemo(
    () => ({ t, language, timeZone, today, format: createFormats(t, language, timeZone, today) }),
    [t, language, timeZone, today],
  );
  return <WordsContext value={words}>{children}</WordsContext>;
}

/** Translations and formats, in the open condominium's zone. */
export function useWords(): Words {
  const words = use(WordsContext);
  if (!words) throw new Error('useWords needs a WordsProvider above it');
  return words;
}
