import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../hooks/useStore';
import type { Formatters } from '../../i18n/formatters';
import { selectNow } from '../../store/runtime/runtimeSlice';

/** What a pure function needs to turn the schedule into text. */
export interface TextContext extends Formatters {
  t: TFunction;
  now: number;
}

export function useTextContext(): TextContext {
  const { t } = useTranslation();
  return { ...useFormatters(), t, now: useAppSelector(selectNow) };
}
