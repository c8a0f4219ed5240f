import { useTranslation } from 'react-i18next';

import validationMessages from '../i18n/en/validation.json';

function isValidationKey(message: string): message is keyof typeof validationMessages {
  return message in validationMessages;
}

/** Returns a function that translates a schema issue, whose message is a `validation` key. */
export function useValidationMessage() {
  const { t } = useTranslation();
  return (issue: { message?: string } | undefined): string | undefined => {
    if (!issue) return undefined;
    const { message = '' } = issue;
    return isValidationKey(message) ? t(`validation.${message}`) : t('errors.invalidInput');
  };
}
