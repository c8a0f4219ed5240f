import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { addMinutes, getMinutesBetween } from '../../domain/time/duration';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppSelector } from '../../hooks/useStore';
import { selectNow } from '../../store/runtime/runtimeSlice';

const OFFSET_MINUTES = [0, 5, 15, 30];

export function RecentTimeChips({ value, onChange }: { value: number; onChange: (instant: number) => void }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const now = useAppSelector(selectNow);
  return (
    <ChipRow label={t('log.recentTimes')}>
      {OFFSET_MINUTES.map((minutes) => (
        <Chip
          key={minutes}
          label={minutes === 0 ? t('format.now') : t('format.ago', { duration: formatDuration(minutes) })}
          isSelected={getMinutesBetween(value, now) === minutes}
          onPress={() => onChange(addMinutes(now, -minutes))}
        />
      ))}
    </ChipRow>
  );
}
