export const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

export type Localized<Value = string> = Record<Language, Value>;

/** Each language under its own name, as the language pickers show it. */
export const LANGUAGE_NAMES: Localized = { en: 'English', de: 'Deutsch' };
