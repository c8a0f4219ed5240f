import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { SegmentedControl } from '../../components/SegmentedControl';
import { classifySleep } from '../../domain/events/classifySleeps';
import { createSleepContent, SLEEP_KINDS } from '../../domain/events/event';
import { resolvePickedEnd, resolveRepeatedStart } from '../../domain/events/pickedTime';
import { pickSleepContent, type Sleep } from '../../domain/events/sleep';
import { getMinutesBetween, type Interval } from '../../domain/time/duration';
import { getMinuteOfDay } from '../../domain/time/zonedTime';
import { useBaby } from '../../hooks/useBaby';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../hooks/useStore';
import { selectSleeps } from '../../store/events/eventSelectors';
import { selectNow } from '../../store/runtime/runtimeSlice';
import { EventFormFooter } from './EventFormFooter';
import { InstantField } from './InstantField';
import { RecentTimeChips } from './RecentTimeChips';
import { useSheetControls } from './sheetControls';
import { useEventDraft } from './useEventDraft';
import { useLogSnapshot } from './useLogSnapshot';
import { useSaveSleep } from './useSaveSleep';

interface SleepFormProps {
  sleep?: Sleep;
  initialTimes?: Interval;
}

export function SleepForm({ sleep, initialTimes }: SleepFormProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const baby = useBaby();
  const now = useAppSelector(selectNow);
  const sleeps = useLogSnapshot(selectSleeps);
  const { submitSleep, isAlreadyRunning } = useSaveSleep(sleep);
  const { switchForm } = useSheetControls();
  const form = useEventDraft((openedAt) =>
    sleep
      ? pickSleepContent(sleep)
      : createSleepContent(initialTimes?.start ?? openedAt, initialTimes?.end ?? null),
  );
  const { draft, updateDraft, submitContent, getFieldError } = form;
  const { timeZone } = baby;
  const otherSleeps = sleeps.filter((other) => other.id !== sleep?.id);

  /** The end keeps its clock time and follows the start to its new date. */
  function changeStart(start: number) {
    const end =
      draft.end === null ? null : resolvePickedEnd(getMinuteOfDay(draft.end, timeZone), start, timeZone);
    updateDraft({ start, end });
  }

  return (
    <>
      <InstantField
        label={t('log.sleep.start')}
        icon="weather-night"
        value={draft.start}
        hasClearButtonInset={draft.end !== null}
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
        onChange={(end) => updateDraft({ start: resolveRepeatedStart(draft.start, end, timeZone), end })}
        onClear={() => updateDraft({ end: null })}
      />
      <SegmentedControl
        label={t('log.sleep.kind')}
        options={SLEEP_KINDS.map((value) => ({ value, label: t(`common.sleepKind.${value}`) }))}
        value={classifySleep(draft, otherSleeps, baby, now)}
        onChange={(kind) => updateDraft({ kind, isKindOverridden: true })}
      />
      {sleep?.kind === 'night' && !sleep.isForgotten && (
        <Button
          label={t('log.editTitle.nightWaking')}
          variant="secondary"
          icon="plus"
          isCompact
          onPress={() => switchForm({ type: 'nightWaking', event: sleep })}
        />
      )}
      <EventFormFooter
        form={form}
        savedEvents={sleep?.sourceEvents}
        onSave={() => submitContent(draft, submitSleep)}
      />
    </>
  );
}
