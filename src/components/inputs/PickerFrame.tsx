import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';

import { DismissButton } from '../DismissButton';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { useNativeInputs, type PickerMode, type PickerOptions } from './nativeInputs';

export interface PickerControls {
  openMode: PickerMode | null;
  togglePicker: (mode: PickerMode) => void;
}

interface PickerFrameProps extends FieldProps {
  isLabelHidden?: boolean;
  hasValue: boolean;
  getPickerOptions: (mode: PickerMode) => PickerOptions;
  /** Renders the value as one or more buttons that open a picker. */
  renderValue: (controls: PickerControls) => ReactNode;
  onClear?: () => void;
}

/** A `FieldFrame` with a date or time picker and a clear button. */
export function PickerFrame({
  hasValue,
  getPickerOptions,
  renderValue,
  onClear,
  ...frame
}: PickerFrameProps) {
  const { t } = useTranslation();
  const { DateTimePicker } = useNativeInputs();
  const [openMode, setOpenMode] = useState<PickerMode | null>(null);
  const { label } = frame;
  const closePicker = () => setOpenMode(null);

  function togglePicker(mode: PickerMode) {
    Keyboard.dismiss();
    const { value, onChange } = getPickerOptions(mode);
    // The inline picker of iOS reports only changes, so the value that it starts on counts as picked.
    if (!hasValue && Platform.OS === 'ios') onChange(value);
    setOpenMode(openMode === mode ? null : mode);
  }

  function clearValue() {
    closePicker();
    onClear?.();
  }

  const picker = openMode && (
    <DateTimePicker
      key={openMode}
      {...getPickerOptions(openMode)}
      mode={openMode}
      label={label}
      onClose={closePicker}
    />
  );

  return (
    <FieldFrame {...frame} isActive={openMode !== null} picker={picker}>
      {renderValue({ openMode, togglePicker })}
      {onClear && hasValue && <DismissButton label={t('common.clear', { label })} onPress={clearValue} />}
    </FieldFrame>
  );
}
