import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components/Text';
import { findCurrentSleep } from '../../domain/events/currentSleep';
import {
  findWakingIssue,
  splitNight,
  suggestNightWaking,
  type WakingIssue,
} from '../../domain/events/nightWaking';
import type { Sleep } from '../../domain/events/sleep';
import { getMinutesBetween, type Interval } from '../../domain/time/duration';
import { useBaby } from '../../hooks/useBaby';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useAppStore } from '../../hooks/useStore';
import { applyEventChanges } from '../../store/events/eventThunks';
import { selectSleepsAround } from '../../store/history/historySelectors';
import { InstantField } from './InstantField';
import { SaveButton } from './SaveButton';
import { useSheetControls } from './sheetControls';
import { useEventText } from './useEventText';
import { useFinishSave } from './useFinishSave';

export function NightWakingForm({ night: openedNight }: { night: Sleep }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { formatSleepSpan } = useEventText();
  const { setIsDirty } = useSheetControls();
  const { clock } = useServices();
  const finishSave = useFinishSave();
  const store = useAppStore();
  const baby = useBaby();
  const [waking, setWaking] = useState(() => suggestNightWaking(openedNight, clock.getNow()));
  const [isEndPicked, setIsEndPicked] = useState(false);
  const [errors, setErrors] = useState<Partial<Record<WakingIssue['field'], string>>>({});

  function changeWaking(nextWaking: Interval) {
    setWaking(nextWaking);
    setErrors({});
    setIsDirty(true);
  }

  /** The end follows the start until the user picks one. */
  function changeStart(start: number) {
    changeWaking({ start, end: isEndPicked ? waking.end : start + (waking.end - waking.start) });
  }

  function changeEnd(end: number) {
    setIsEndPicked(true);
    changeWaking({ ...waking, end });
  }

  function saveWaking() {
    const night = findCurrentSleep(selectSleepsAround(store.getState(), baby, [openedNight]), openedNight);
    const issue = night && findWakingIssue(night, waking, clock.getNow());
    if (issue) {
      setErrors({ [issue.field]: t(`log.waking.${issue.reason}`, { night: formatSleepSpan(night) }) });
      return;
    }
    const undoChanges = night ? store.dispatch(applyEventChanges(baby.id, splitNight(night, waking))) : [];
    finishSave('sleep', t('log.saved.nightWaking'), undoChanges);
  }

  return (
    <>
      <Text color="textSecondary">{t('log.waking.intro', { night: formatSleepSpan(openedNight) })}</Text>
      <InstantField
        label={t('log.waking.start')}
        icon="eye-outline"
        value={waking.start}
        error={errors.start}
        onChange={changeStart}
      />
      <InstantField
        label={t('log.waking.end')}
        icon="weather-night"
        value={waking.end}
        hint={t('log.waking.duration', {
          duration: formatDuration(getMinutesBetween(waking.start, waking.end)),
        })}
        error={errors.end}
        onChange={changeEnd}
      />
      <SaveButton onSave={saveWaking} />
    </>
  );
}
