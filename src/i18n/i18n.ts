import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

import type { Language } from '@/api/types';

export const LANGUAGES: Language[] = ['en', 'de'];

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});

type Strings<Key extends string> = { namespace: string; keys: Key[] };

type WithoutPluralSuffix<Key> = Key extends `${infer Base}_one` | `${infer Base}_other`
  ? Base
  : Key;

export type StringKey<S> = S extends Strings<infer Key> ? WithoutPluralSuffix<Key> : never;

export type Translate<S> = (key: StringKey<S>, values?: Record<string, string | number>) => string;

/** Registers a namespace. Keys that end in `_one` and `_other` are selected by the value `count`. */
export function defineStrings<Key extends string>(
  namespace: string,
  translations: Record<Key, Record<Language, string>>,
): Strings<Key> {
  const keys = Object.keys(translations) as Key[];
  for (const language of LANGUAGES) {
    const bundle = Object.fromEntries(keys.map((key) => [key, translations[key][language]]));
    i18n.addResourceBundle(language, namespace, bundle);
  }
  return { namespace, keys };
}

/** For code outside components, which use useStrings so that they follow a language change. */
export function translate<S extends Strings<string>>(strings: S, key: StringKey<S>): string {
  return i18n.t(key, { ns: strings.namespace });
}

export function useStrings<S extends Strings<string>>(strings: S): Translate<S> {
  const { t } = useTranslation(strings.namespace);
  return (key, values) => t(key, { ...values });
}

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'de' ? 'de' : 'en';
}
