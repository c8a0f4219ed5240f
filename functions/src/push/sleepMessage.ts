import type { Language } from '../../../src/domain/account/user';
import type { Baby } from '../../../src/domain/baby/baby';
import type { SleepEvent } from '../../../src/domain/events/event';
import { getSleepTransition } from '../../../src/domain/push/sleepTransition';
import type { NotificationContent } from '../../../src/domain/reminders/notification';
import { getMinutesBetween } from '../../../src/domain/time/duration';
import { createFormatters } from '../../../src/i18n/formatters';
import { getI18n } from '../../../src/i18n/i18n';

interface MessageContext {
  baby: Baby;
  /** Undefined when the author is no longer a member. */
  authorName: string | undefined;
  language: Language;
}

/** The text has no clock time, because only the recipient's phone knows its 12- or 24-hour setting. */
export function createSleepMessage(
  sleep: SleepEvent,
  { baby, authorName, language }: MessageContext,
): NotificationContent {
  const { t } = getI18n(language);
  const { formatDuration } = createFormatters(t, {
    languageTag: language,
    timeZone: baby.timeZone,
    uses24HourClock: true,
    volumeUnit: 'ml',
  });
  const transition = getSleepTransition(sleep);
  return {
    title: t(`notifications.push.${transition}.title`, { name: baby.name }),
    body: t(`notifications.push.${transition}.body`, {
      author: authorName || t('notifications.push.unknownAuthor'),
      duration: formatDuration(getMinutesBetween(sleep.start, sleep.end ?? sleep.start)),
    }),
    // A night waking must not wake the caregiver who is still asleep.
    channel: sleep.kind === 'night' ? 'silent' : 'caregivers',
    data: { babyId: baby.id },
  };
}
