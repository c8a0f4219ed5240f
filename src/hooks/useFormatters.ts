import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { createFormatters, type Formatters } from '../i18n/formatters';
import { selectActiveBaby } from '../store/babies/babySelectors';
import { selectFormatOptions } from '../store/preferences/preferenceSelectors';
import { useAppSelector } from './useStore';

/** Returns formatters for the user's preferences and the active baby's time zone. */
export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const options = useAppSelector(
    (state) => selectFormatOptions(state, selectActiveBaby(state)),
    shallowEqual,
  );
  return useMemo(() => createFormatters(t, options), [t, options]);
}
