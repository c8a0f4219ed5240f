import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { FieldFrame, type FieldProps } from '../../components/inputs/FieldFrame';
import { useNativeInputs, type DateTimePickerProps } from '../../components/inputs/nativeInputs';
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

type Mode = DateTimePickerProps['mode'];

interface InstantFieldProps extends FieldProps {
  value: number | null;
  /** Shown while `value` is null. */
  placeholder?: string;
  /** In a compact layout, omits the label that would otherwise move above the field. */
  canHideLabel?: boolean;
  /** Chooses the date of a picked time. The default is the past occurrence nearest to the initial value. */
  resolveTime?: (minuteOfDay: number) => number;
  onChange: (instant: number) => void;
  onClear?: () => void;
}

/** A date and time in the baby's zone. The date follows the picked time until the user picks a date. */
export function InstantField({
  label,
  value,
  placeholder,
  canHideLabel,
  resolveTime,
  onChange,
  onClear,
  ...frame
}: InstantFieldProps) {
  const { t } = useTranslation();
  const { formatTime, formatRelativeDate } = useFormatters();
  const { DateTimePicker } = useNativeInputs();
  const { timeZone } = useBaby();
  const isCompact = useIsCompactLayout();
  const now = useAppSelector(selectNow);
  const [initialValue] = useState(value);
  const [isDatePicked, setIsDatePicked] = useState(false);
  const [openMode, setOpenMode] = useState<Mode | null>(null);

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

  function togglePicker(mode: Mode) {
    Keyboard.dismiss();
    // The inline picker of iOS reports only changes, so the time that it starts on counts as picked.
    if (value === null && Platform.OS === 'ios') onChange(now);
    setOpenMode(openMode === mode ? null : mode);
  }

  function clearValue() {
    setOpenMode(null);
    onClear?.();
  }

  const renderPart = (mode: Mode, text: string | undefined) => (
    <Touchable
      aria-label={t(`log.${mode}Of`, { label, value: text })}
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
  const pickerProps =
    openMode === 'date'
      ? { value: date, max: today, onChange: pickDate }
      : { value: toClockTime(minuteOfDay), onChange: pickTime };

  return (
    <FieldFrame
      {...frame}
      label={isCompact && !canHideLabel ? label : undefined}
      isActive={openMode !== null}
      picker={
        openMode && (
          <DateTimePicker
            key={openMode}
            {...pickerProps}
            mode={openMode}
            label={label}
            onClose={() => setOpenMode(null)}
          />
        )
      }
    >
      <Row isFlexible canWrap justify="space-between">
        {!isCompact && (
          <Text aria-hidden color="textSecondary" style={styles.label}>
            {label}
          </Text>
        )}
        <Row canWrap style={styles.parts}>
          {value !== null && renderPart('date', formatRelativeDate(date, today, 'shortDayMonth'))}
          {renderPart('time', value === null ? placeholder : formatTime(value))}
        </Row>
      </Row>
      {onClear && value !== null && (
        <IconButton
          icon="close"
          label={t('common.clear', { label })}
          color="textSecondary"
          hasBackground={false}
          onPress={clearValue}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  label: { padding: spacing.xs },
  parts: { flexShrink: 1 },
  part: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
  },
});
