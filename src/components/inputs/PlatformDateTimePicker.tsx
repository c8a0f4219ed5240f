import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { useAppSelector } from '../../hooks/useStore';
import { selectLanguageTag, selectUses24HourClock } from '../../store/preferences/preferenceSelectors';
import { useTheme } from '../../theme/theme';
import type { DateTimePickerProps } from './nativeInputs';

/** The picker runs in UTC, so that the phone's zone and clock changes cannot shift a picked value. */
function getPickerOptions({ mode, value, min, max, onChange }: DateTimePickerProps) {
  return {
    mode,
    timeZoneName: 'UTC',
    value: new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`),
    minimumDate: min === undefined ? undefined : new Date(`${min}T00:00:00Z`),
    maximumDate: max === undefined ? undefined : new Date(`${max}T23:59:00Z`),
    onValueChange(_event: unknown, picked: Date) {
      const isoTime = picked.toISOString();
      onChange(mode === 'date' ? isoTime.slice(0, 10) : isoTime.slice(11, 16));
    },
  };
}

/** Opens once on mount. The component API would reopen and reset the dialog on each render. */
function AndroidPickerDialog(props: DateTimePickerProps) {
  const { mode, onClose } = props;
  const is24Hour = useAppSelector(selectUses24HourClock);
  const options = getPickerOptions(props);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...options,
      is24Hour,
      onDismiss: onClose,
      onValueChange(event, picked) {
        onClose();
        options.onValueChange(event, picked);
      },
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
  const languageTag = useAppSelector(selectLanguageTag);
  // iOS derives the hour cycle from the locale and has no separate option for it.
  const timeLocale = useAppSelector(selectUses24HourClock) ? 'en-GB' : 'en-US';
  return (
    <DateTimePicker
      {...getPickerOptions(props)}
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
