import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { LANGUAGES, type Language } from '../../domain/account/user';
import { PreferenceRow } from './PreferenceRow';

/** Not translated, so that a user finds their language whichever one is active. */
const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español', fr: 'Français' };

export function DisplaySection() {
  const { t } = useTranslation();
  const systemOption = { value: 'system', title: t('settings.display.system') } as const;
  return (
    <>
      <SectionHeader title={t('settings.display.title')} />
      <ListGroup>
        <PreferenceRow
          name="language"
          icon="translate"
          tone="nap"
          title={t('settings.display.language')}
          options={[systemOption, ...LANGUAGES.map((value) => ({ value, title: LANGUAGE_NAMES[value] }))]}
        />
        <PreferenceRow
          name="theme"
          icon="theme-light-dark"
          tone="night"
          title={t('settings.theme.title')}
          options={[
            {
              value: 'automatic',
              title: t('settings.theme.automatic'),
              subtitle: t('settings.theme.automaticHint'),
            },
            { value: 'light', title: t('settings.theme.light') },
            { value: 'dark', title: t('settings.theme.dark') },
          ]}
        />
        <PreferenceRow
          name="volumeUnit"
          icon="baby-bottle-outline"
          tone="feeding"
          title={t('settings.volumeUnit.title')}
          options={[
            systemOption,
            { value: 'ml', title: t('settings.volumeUnit.ml') },
            { value: 'oz', title: t('settings.volumeUnit.oz') },
          ]}
        />
        <PreferenceRow
          name="clockFormat"
          icon="clock-outline"
          tone="diaper"
          title={t('settings.clockFormat.title')}
          options={[
            systemOption,
            { value: '12', title: t('settings.clockFormat.hours12') },
            { value: '24', title: t('settings.clockFormat.hours24') },
          ]}
        />
      </ListGroup>
    </>
  );
}
