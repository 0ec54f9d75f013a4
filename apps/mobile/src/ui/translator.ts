import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import { createInstance } from 'i18next';

type WithoutPluralSuffix<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;

export type Translator<Key> = (
  key: WithoutPluralSuffix<Key>,
  values?: Record<string, string | number>,
) => string;

/** Returns a `t` function that accepts only the keys of `strings`. */
export function createTranslator<Key extends string>(
  strings: Record<Key, string>,
): Translator<Key> {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    resources: { en: { translation: strings } },
    initAsync: false,
    keySeparator: false,
    showSupportNotice: false,
    // React renders the result as text, so escaping it here would show entities.
    interpolation: { escapeValue: false },
  });
  return (key, values = {}) =>
    instance.t(key as string, { replace: values, count: values.count as number | undefined });
}
