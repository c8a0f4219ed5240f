import { LANGUAGES, type Language } from '../../domain/account/user';
import type { Baby } from '../../domain/baby/baby';
import type { VolumeUnit } from '../../domain/events/volume';
import type { FormatOptions } from '../../i18n/formatters';
import type { RootState } from '../types';

function findLanguage(languageTag: string): Language | undefined {
  return LANGUAGES.find((language) => language === languageTag.split('-')[0]);
}

export function selectLanguage({ preferences, runtime }: RootState): Language {
  if (preferences.language !== 'system') return preferences.language;
  return runtime.locale.languageTags.map(findLanguage).find(Boolean) ?? 'en';
}

/** Returns the phone's regional variant of the app's language, which decides how dates are written. */
export function selectLanguageTag(state: RootState): string {
  const language = selectLanguage(state);
  return state.runtime.locale.languageTags.find((tag) => findLanguage(tag) === language) ?? language;
}

export function selectUses24HourClock({ preferences, runtime }: RootState): boolean {
  return preferences.clockFormat === 'system'
    ? runtime.locale.uses24HourClock
    : preferences.clockFormat === '24';
}

export function selectVolumeUnit({ preferences, runtime }: RootState): VolumeUnit {
  if (preferences.volumeUnit !== 'system') return preferences.volumeUnit;
  return runtime.locale.usesOunces ? 'oz' : 'ml';
}

export function selectFormatOptions(state: RootState, baby: Baby | undefined): FormatOptions {
  return {
    languageTag: selectLanguageTag(state),
    timeZone: baby?.timeZone ?? state.runtime.locale.timeZone,
    uses24HourClock: selectUses24HourClock(state),
    volumeUnit: selectVolumeUnit(state),
  };
}
