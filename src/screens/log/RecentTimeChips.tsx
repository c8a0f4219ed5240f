import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { addMinutes, getMinutesBetween } from '../../domain/time/duration';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../hooks/useStore';
import { selectNow } from '../../store/runtime/runtimeSlice';

const OFFSET_MINUTES = [0, 5, 15, 30];
/** How long a chip stays selected while the clock moves on. */
const SELECTION_TIMEOUT_MINUTES = 5;

export function RecentTimeChips({ value, onChange }: { value: number; onChange: (instant: number) => void }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const now = useAppSelector(selectNow);
  const [selectedAt, setSelectedAt] = useState(now);
  const referenceTime = getMinutesBetween(selectedAt, now) < SELECTION_TIMEOUT_MINUTES ? selectedAt : now;

  function selectOffset(minutes: number) {
    setSelectedAt(now);
    onChange(addMinutes(now, -minutes));
  }

  return (
    <ChipRow label={t('log.recentTimes')}>
      {OFFSET_MINUTES.map((minutes) => (
        <Chip
          key={minutes}
          label={minutes === 0 ? t('format.now') : t('format.ago', { duration: formatDuration(minutes) })}
          isSelected={getMinutesBetween(value, referenceTime) === minutes}
          onPress={() => selectOffset(minutes)}
        />
      ))}
    </ChipRow>
  );
}
