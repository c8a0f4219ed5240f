import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorMessage } from '../../components/ErrorMessage';
import { IconTile } from '../../components/IconTile';
import { ItemText } from '../../components/ItemText';
import { Row } from '../../components/Layout';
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
      <Row gap="md">
        <IconTile icon="earth" tone="diaper" />
        <ItemText
          title={t('settings.timeZone.title', { city: getZoneCity(baby.timeZone) })}
          subtitle={t('settings.timeZone.message')}
        />
      </Row>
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
