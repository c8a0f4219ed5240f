import { useTranslation } from 'react-i18next';

import { DeleteEventButton } from './DeleteEventButton';
import { InstantField } from './InstantField';
import type { EventFormProps } from './logRequest';
import { NoteField } from './NoteField';
import { RecentTimeChips } from './RecentTimeChips';
import { useEventDraft } from './useEventDraft';
import { useSaveSleep } from './useSaveSleep';
import { Button } from '../../components/Button';
import { SegmentedControl } from '../../components/SegmentedControl';
import { classifySleep } from '../../domain/events/classifySleeps';
import { createSleepContent, SLEEP_KINDS } from '../../domain/events/event';
import { resolvePickedEnd } from '../../domain/events/pickedTime';
import { pickSleepContent, type Sleep } from '../../domain/events/sleep';
import { getMinutesBetween, type Interval } from '../../domain/time/duration';
import { getMinuteOfDay } from '../../domain/time/zonedTime';
import { useBabySelector } from '../../hooks/useBaby';
import { useFormatters } from '../../hooks/useFormatters';
import { selectSleeps } from '../../store/events/eventSelectors';
import { selectPlanInput } from '../../store/schedule/scheduleSelectors';

interface SleepFormProps extends EventFormProps {
  sleep?: Sleep;
  initialTimes?: Interval;
}

export function SleepForm({ sleep, initialTimes, onDirtyChange, onDone }: SleepFormProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { settings, now } = useBabySelector(selectPlanInput);
  const sleeps = useBabySelector(selectSleeps);
  const { submitSleep, isAlreadyRunning } = useSaveSleep(sleep, onDone);
  const { draft, maxNoteLength, updateDraft, validateDraft, getFieldError } = useEventDraft(
    (openedAt) =>
      sleep
        ? pickSleepContent(sleep)
        : createSleepContent(initialTimes?.start ?? openedAt, initialTimes?.end ?? null),
    onDirtyChange,
  );
  const { timeZone } = settings;
  const otherSleeps = sleeps.filter((other) => other.id !== sleep?.id);

  /** The end keeps its clock time and follows the start to its new date. */
  function changeStart(start: number) {
    const end =
      draft.end === null ? null : resolvePickedEnd(getMinuteOfDay(draft.end, timeZone), start, timeZone);
    updateDraft({ start, end });
  }

  function saveDraft() {
    const content = validateDraft();
    if (content) void submitSleep(content);
  }

  return (
    <>
      <InstantField
        label={t('log.sleep.start')}
        icon="weather-night"
        value={draft.start}
        error={getFieldError('start')}
        onChange={changeStart}
      />
      {draft.end === null && !sleep?.isForgotten && (
        <RecentTimeChips value={draft.start} onChange={changeStart} />
      )}
      <InstantField
        label={t('log.sleep.end')}
        icon="white-balance-sunny"
        value={draft.end}
        placeholder={t(sleep?.isForgotten ? 'common.choose' : 'log.sleep.stillSleeping')}
        hint={
          draft.end !== null && draft.end > draft.start
            ? t('log.sleep.duration', { duration: formatDuration(getMinutesBetween(draft.start, draft.end)) })
            : undefined
        }
        error={
          isAlreadyRunning && draft.end === null ? t('validation.sleepAlreadyRunning') : getFieldError('end')
        }
        resolveTime={(minuteOfDay) => resolvePickedEnd(minuteOfDay, draft.start, timeZone)}
        onChange={(end) => updateDraft({ end })}
        onClear={() => updateDraft({ end: null })}
      />
      <SegmentedControl
        label={t('log.sleep.kind')}
        options={SLEEP_KINDS.map((value) => ({ value, label: t(`common.sleepKind.${value}`) }))}
        value={classifySleep(draft, otherSleeps, settings, now)}
        onChange={(kind) => updateDraft({ kind, isKindOverridden: true })}
      />
      <NoteField
        value={draft.note}
        maxLength={maxNoteLength}
        error={getFieldError('note')}
        onChange={(note) => updateDraft({ note })}
      />
      <Button label={t('common.save')} onPress={saveDraft} />
      {sleep && <DeleteEventButton events={sleep.sourceEvents} onDeleted={onDone} />}
    </>
  );
}
