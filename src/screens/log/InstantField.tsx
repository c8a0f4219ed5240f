import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { FieldProps } from '../../components/inputs/FieldFrame';
import type { PickerMode } from '../../components/inputs/nativeInputs';
import { PickerFrame, type PickerControls } from '../../components/inputs/PickerFrame';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { resolvePickedTime } from '../../domain/events/pickedTime';
import { parseClockTime, toClockTime } from '../../domain/time/calendar';
import { getCalendarDate, getInstant, getMinuteOfDay } from '../../domain/time/zonedTime';
import { useBaby } from '../../hooks/useBaby';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useAppSelector } from '../../hooks/useStore';
import { selectNow } from '../../store/runtime/runtimeSlice';
import { sizes, spacing } from '../../theme/tokens';

interface InstantFieldProps extends FieldProps {
  value: number | null;
  /** Shown while `value` is null. */
  placeholder?: string;
  /** In a compact layout, omits the label that would otherwise move above the field. */
  canHideLabel?: boolean;
  /** Leaves room for a clear button, to line up with a field that has one. */
  hasClearButtonInset?: boolean;
  /** Chooses the date of a picked time. The default is the past occurrence nearest to the initial value. */
  resolveTime?: (minuteOfDay: number) => number;
  onChange: (instant: number) => void;
  onClear?: () => void;
}

/** A date and time in the baby's zone. The date follows the picked time until the user picks a date. */
export function InstantField({
  value,
  placeholder,
  canHideLabel,
  hasClearButtonInset,
  resolveTime,
  onChange,
  ...frame
}: InstantFieldProps) {
  const { t } = useTranslation();
  const { formatTime, formatRelativeDate } = useFormatters();
  const { timeZone } = useBaby();
  const isCompact = useIsCompactLayout();
  const now = useAppSelector(selectNow);
  const [initialValue] = useState(value);
  const [isDatePicked, setIsDatePicked] = useState(false);

  const today = getCalendarDate(now, timeZone);
  const date = getCalendarDate(value ?? now, timeZone);
  const minuteOfDay = getMinuteOfDay(value ?? now, timeZone);

  function pickDate(pickedDate: string) {
    setIsDatePicked(true);
    onChange(getInstant(pickedDate, minuteOfDay, timeZone));
  }

  function pickTime(pickedTime: string) {
    const minute = parseClockTime(pickedTime);
    if (isDatePicked) onChange(getInstant(date, minute, timeZone));
    else onChange(resolveTime?.(minute) ?? resolvePickedTime(minute, initialValue ?? now, now, timeZone));
  }

  function renderPart(
    mode: PickerMode,
    text: string | undefined,
    { openMode, togglePicker }: PickerControls,
  ) {
    return (
      <Touchable
        aria-label={t(`log.${mode}Of`, { label: frame.label, value: text })}
        aria-expanded={openMode === mode}
        onPress={() => togglePicker(mode)}
        style={styles.part}
      >
        <Text
          variant={mode === 'time' ? 'bodyStrong' : 'body'}
          color={openMode === mode || value === null ? 'primary' : 'text'}
        >
          {text}
        </Text>
      </Touchable>
    );
  }

  return (
    <PickerFrame
      {...frame}
      isLabelHidden={!isCompact || canHideLabel}
      hasValue={value !== null}
      getPickerOptions={(mode) =>
        mode === 'date'
          ? { value: date, max: today, onChange: pickDate }
          : { value: toClockTime(minuteOfDay), onChange: pickTime }
      }
      renderValue={(controls) => (
        <Row isFlexible canWrap justify="space-between">
          {!isCompact && (
            <Text aria-hidden color="textSecondary" style={styles.label}>
              {frame.label}
            </Text>
          )}
          <Row canWrap style={[styles.parts, hasClearButtonInset && !isCompact && styles.clearButtonInset]}>
            {value !== null && renderPart('date', formatRelativeDate(date, today, 'shortDayMonth'), controls)}
            {renderPart('time', value === null ? placeholder : formatTime(value), controls)}
          </Row>
        </Row>
      )}
    />
  );
}

const styles = StyleSheet.create({
  label: { padding: spacing.xs },
  parts: { flexShrink: 1 },
  clearButtonInset: { marginRight: sizes.touchTarget + spacing.sm },
  part: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
  },
});
