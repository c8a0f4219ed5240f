import { ErrorMessage } from '../../../components/ErrorMessage';
import { NoticeCard } from '../../../components/NoticeCard';
import type { Baby } from '../../../domain/baby/baby';
import { getOffsetMs, getZoneCity } from '../../../domain/time/zonedTime';
import { useBaby, useBabySelector } from '../../../hooks/useBaby';
import { useBabyUpdate } from '../../../hooks/useBabyUpdate';
import { useAppDispatch } from '../../../hooks/useStore';
import { dismissNotice, selectIsNoticeDismissed } from '../../../store/account/accountSlice';
import { selectIsOwner } from '../../../store/babies/babySelectors';
import { selectDeviceLocale, selectNow } from '../../../store/runtime/runtimeSlice';
import { useTextContext } from '../textContext';
import { defineNotice } from './notice';

const getNoticeId = (baby: Baby, deviceZone: string) => `timeZone:${baby.id}:${baby.timeZone}:${deviceZone}`;

function TimeZoneCard({ subject: deviceZone }: { subject: string }) {
  const { t, now, formatTime } = useTextContext();
  const { saveChanges, errorMessage } = useBabyUpdate();
  const dispatch = useAppDispatch();
  const baby = useBaby();
  const isOwner = useBabySelector(selectIsOwner);
  const switchAction = {
    label: t('today.notice.timeZone.action', { city: getZoneCity(deviceZone) }),
    onPress: () => saveChanges({ timeZone: deviceZone }),
  };

  return (
    <NoticeCard
      icon="earth"
      title={t('today.notice.timeZone.title', { city: getZoneCity(baby.timeZone) })}
      message={t('today.notice.timeZone.message', { time: formatTime(now), city: getZoneCity(deviceZone) })}
      actions={isOwner ? [switchAction] : undefined}
      onDismiss={() => dispatch(dismissNotice(getNoticeId(baby, deviceZone)))}
    >
      <ErrorMessage message={errorMessage} />
    </NoticeCard>
  );
}

export const timeZoneNotice = defineNotice((state, baby) => {
  const deviceZone = selectDeviceLocale(state).timeZone;
  const now = selectNow(state);
  const hasSameClock = getOffsetMs(now, deviceZone) === getOffsetMs(now, baby.timeZone);
  return hasSameClock || selectIsNoticeDismissed(state, getNoticeId(baby, deviceZone)) ? null : deviceZone;
}, TimeZoneCard);
