import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { getCalendarDate } from '../../domain/time/zonedTime';
import { useBabySelector } from '../../hooks/useBaby';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../hooks/useStore';
import { selectPremiumStatus } from '../../store/premium/premiumSelectors';
import { selectDeviceLocale } from '../../store/runtime/runtimeSlice';

/** Returns the user's status for the active baby, with a short `label`, a one-line `summary` and an `explanation`. */
export function usePremiumStatus() {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const status = useBabySelector(selectPremiumStatus, shallowEqual);
  // The store's own pages show the date in the phone's zone, not the baby's.
  const { timeZone } = useAppSelector(selectDeviceLocale);
  const date = status.endsAt === null ? '' : formatDate(getCalendarDate(status.endsAt, timeZone), 'withYear');

  return {
    status,
    endDate: date,
    label:
      status.type === 'trial'
        ? t('premium.status.trial.label', { count: status.daysLeft })
        : t(`premium.status.${status.type}.label`),
    summary: t(`premium.status.${status.type}.summary`, { date }),
    explanation: t(`premium.status.${status.type}.explanation`, { date }),
  };
}
