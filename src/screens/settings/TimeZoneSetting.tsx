import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeader } from '../../components/CardHeader';
import { ErrorMessage } from '../../components/ErrorMessage';
import { getZoneCity } from '../../domain/time/zonedTime';
import { useBaby, useBabySelector } from '../../hooks/useBaby';
import { useBabyUpdate } from '../../hooks/useBabyUpdate';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsOwner } from '../../store/babies/babySelectors';
import { selectDeviceLocale } from '../../store/runtime/runtimeSlice';

export function TimeZoneSetting() {
  const { t } = useTranslation();
  const { saveChanges, isPending, errorMessage } = useBabyUpdate();
  const baby = useBaby();
  const isOwner = useBabySelector(selectIsOwner);
  const deviceZone = useAppSelector(selectDeviceLocale).timeZone;
  return (
    <Card>
      <CardHeader
        icon="earth"
        tone="diaper"
        title={t('settings.timeZone.title', { city: getZoneCity(baby.timeZone) })}
        subtitle={t('settings.timeZone.message')}
      />
      {isOwner && deviceZone !== baby.timeZone && (
        <Button
          isCompact
          label={t('today.notice.timeZone.action', { city: getZoneCity(deviceZone) })}
          variant="secondary"
          isLoading={isPending}
          onPress={() => saveChanges({ timeZone: deviceZone })}
        />
      )}
      <ErrorMessage message={errorMessage} />
    </Card>
  );
}
