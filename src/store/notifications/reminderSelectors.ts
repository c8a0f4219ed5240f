import type { TFunction } from 'i18next';

import type { Baby } from '../../domain/baby/baby';
import { planReminders, type Reminder } from '../../domain/reminders/reminders';
import { createFormatters, type Formatters } from '../../i18n/formatters';
import { getI18n } from '../../i18n/i18n';
import {
  MAX_SCHEDULED_NOTIFICATIONS,
  type ScheduledNotification,
} from '../../services/notifications/notificationService';
import { selectUserSettings } from '../account/accountSelectors';
import { selectBabies } from '../babies/babySelectors';
import { selectIsLogLoaded } from '../events/eventSelectors';
import { selectFormatOptions, selectLanguage } from '../preferences/preferenceSelectors';
import { selectHasFeature } from '../premium/premiumSelectors';
import { selectPlanInput, selectSchedule } from '../schedule/scheduleSelectors';
import type { RootState } from '../types';
import { selectCanNotify } from './notificationsSlice';

function describeReminder(
  reminder: Reminder,
  name: string,
  t: TFunction,
  { formatTime, formatTimeRange }: Formatters,
): { title: string; body: string } {
  const time = formatTime(reminder.dueAt);
  switch (reminder.kind) {
    case 'nap':
    case 'bedtime':
    case 'considerWaking':
      return {
        title: t(`notifications.reminder.${reminder.kind}.title`, { name, time }),
        body: t(`notifications.reminder.${reminder.kind}.body`),
      };
    case 'extraNap':
      return {
        title: t('notifications.reminder.extraNap.title', { name, time }),
        body: t('notifications.reminder.extraNap.body', { time: formatTime(reminder.bedtime) }),
      };
    case 'range':
      return {
        title: t('notifications.reminder.range.title', { name, range: formatTimeRange(reminder.range) }),
        body: t('notifications.reminder.range.body'),
      };
    case 'morningRange':
      return {
        title: t('notifications.reminder.morningRange.title', {
          name,
          range: formatTimeRange(reminder.range),
        }),
        body: t('notifications.reminder.morningRange.body', { time: formatTime(reminder.assumedWake) }),
      };
  }
}

function selectBabyReminders(state: RootState, baby: Baby): ScheduledNotification[] {
  const { t } = getI18n(selectLanguage(state));
  const formatters = createFormatters(t, selectFormatOptions(state, baby));
  const reminders = planReminders(selectPlanInput(state, baby), {
    schedule: selectSchedule(state, baby),
    hasFullScheduleAt: (now) =>
      selectHasFeature({ ...state, runtime: { ...state.runtime, now } }, baby, 'fullSchedule'),
    leadMinutes: selectUserSettings(state).reminderLeadMin,
  });
  return reminders.map((reminder) => ({
    ...describeReminder(reminder, baby.name, t, formatters),
    id: `${baby.id}:${reminder.kind}:${reminder.fireAt}`,
    fireAt: reminder.fireAt,
    channel: reminder.kind === 'considerWaking' ? 'silent' : 'reminders',
    data: { babyId: baby.id },
  }));
}

/** Returns the earliest reminders of all babies, as many as the system keeps. It is not memoized. */
export function selectReminders(state: RootState): ScheduledNotification[] {
  if (!selectCanNotify(state) || !selectUserSettings(state).remindersEnabled) return [];
  return selectBabies(state)
    .filter((baby) => selectIsLogLoaded(state, baby))
    .flatMap((baby) => selectBabyReminders(state, baby))
    .sort((first, second) => first.fireAt - second.fireAt)
    .slice(0, MAX_SCHEDULED_NOTIFICATIONS);
}
