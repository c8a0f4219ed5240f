import type { PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useAppSelector } from '../hooks/useStore';
import { getI18n } from '../i18n/i18n';
import { selectLanguage } from '../store/preferences/preferenceSelectors';

export function LanguageProvider({ children }: PropsWithChildren) {
  const language = useAppSelector(selectLanguage);
  return <I18nextProvider i18n={getI18n(language)}>{children}</I18nextProvider>;
}
