import type { TFunction } from 'i18next';

import { LANGUAGES, type Language } from '../../domain/account/user';
import type { Preferences } from '../../store/preferences/preferencesSlice';

/** Not translated, so that a user finds their language whichever one is active. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español', fr: 'Français' };

type OptionsByPreference = {
  [Name in keyof Preferences]: { value: Preferences[Name]; title: string; subtitle?: string }[];
};

export function getPreferenceOptions(t: TFunction): OptionsByPreference {
  const systemOption = { value: 'system', title: t('settings.display.system') } as const;
  return {
    language: [systemOption, ...LANGUAGES.map((value) => ({ value, title: LANGUAGE_NAMES[value] }))],
    theme: [
      {
        value: 'automatic',
        title: t('settings.theme.automatic'),
        subtitle: t('settings.theme.automaticHint'),
      },
      { value: 'light', title: t('settings.theme.light') },
      { value: 'dark', title: t('settings.theme.dark') },
    ],
    volumeUnit: [
      systemOption,
      { value: 'ml', title: t('settings.volumeUnit.ml') },
      { value: 'oz', title: t('settings.volumeUnit.oz') },
    ],
    clockFormat: [
      systemOption,
      { value: '12', title: t('settings.clockFormat.hours12') },
      { value: '24', title: t('settings.clockFormat.hours24') },
    ],
  };
}
