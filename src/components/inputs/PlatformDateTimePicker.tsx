import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { CalendarDate } from '../../domain/time/calendar';
import { DAY_MINUTES } from '../../domain/time/duration';
import { getCalendarDate, getInstant } from '../../domain/time/zonedTime';
import { useAppSelector } from '../../hooks/useStore';
import { selectLanguageTag, selectUses24HourClock } from '../../store/preferences/preferenceSelectors';
import { selectDeviceLocale } from '../../store/runtime/runtimeSlice';
import { useTheme } from '../../theme/theme';
import type { DateTimePickerProps } from './nativeInputs';

const NOON_MINUTE = 12 * 60;

/**
 * Times are picked in UTC, so that a clock change cannot shift them. Dates are picked in the phone's zone,
 * because Android's calendar applies `minimumDate` and `maximumDate` in that zone whatever `timeZoneName` is.
 */
function useLibraryProps({ mode, value, min, max, onChange }: DateTimePickerProps) {
  const { timeZone } = useAppSelector(selectDeviceLocale);
  if (mode === 'time') {
    return {
      mode,
      timeZoneName: 'UTC',
      value: new Date(`2000-01-01T${value}:00Z`),
      onValueChange: (_event: unknown, picked: Date) => onChange(picked.toISOString().slice(11, 16)),
    };
  }
  const toDate = (date: CalendarDate, minuteOfDay: number) =>
    new Date(getInstant(date, minuteOfDay, timeZone));
  return {
    mode,
    timeZoneName: timeZone,
    value: toDate(value, NOON_MINUTE),
    minimumDate: min === undefined ? undefined : toDate(min, 0),
    maximumDate: max === undefined ? undefined : toDate(max, DAY_MINUTES - 1),
    onValueChange: (_event: unknown, picked: Date) => onChange(getCalendarDate(picked.getTime(), timeZone)),
  };
}

/** Opens once on mount. The component API would reopen and reset the dialog on each render. */
function AndroidPickerDialog(props: DateTimePickerProps) {
  const { mode, onClose } = props;
  const is24Hour = useAppSelector(selectUses24HourClock);
  const libraryProps = useLibraryProps(props);
  // The dialog can stay open for hours in the background, so its answer goes to the latest `onChange`.
  const handleAnswer = useEffectEvent((event: unknown, picked: Date) => {
    onClose();
    libraryProps.onValueChange(event, picked);
  });
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...libraryProps,
      is24Hour,
      onValueChange: handleAnswer,
      onDismiss: onClose,
      onError: onClose,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosInlinePicker(props: DateTimePickerProps) {
  const { scheme } = useTheme();
  const libraryProps = useLibraryProps(props);
  const languageTag = useAppSelector(selectLanguageTag);
  // iOS derives the hour cycle from the locale and has no separate option for it.
  const timeLocale = useAppSelector(selectUses24HourClock) ? 'en-GB' : 'en-US';
  return (
    <DateTimePicker
      {...libraryProps}
      aria-label={props.label}
      display="spinner"
      locale={props.mode === 'time' ? timeLocale : languageTag}
      themeVariant={scheme}
      style={styles.inline}
    />
  );
}

export const PlatformDateTimePicker = Platform.OS === 'android' ? AndroidPickerDialog : IosInlinePicker;

const styles = StyleSheet.create({
  inline: { alignSelf: 'center' },
});
