import type { ComponentType, Ref } from 'react';
import type { TextInputProps } from 'react-native';

import { createRequiredContext } from '../../hooks/createRequiredContext';

export type PickerMode = 'date' | 'time';

/** Values are `YYYY-MM-DD` in date mode and `HH:mm` in time mode, so no time zone is involved. */
export interface PickerOptions {
  value: string;
  min?: string;
  max?: string;
  onChange: (value: string) => void;
}

export interface DateTimePickerProps extends PickerOptions {
  mode: PickerMode;
  label: string;
  onClose: () => void;
}

export interface FocusTarget {
  focus(): void;
}

/** The two inputs that need native code. An entry point passes them to `<App>`. */
export interface NativeInputs {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  SheetTextInput: ComponentType<TextInputProps & { ref?: Ref<never> }>;
}

export const [NativeInputsContext, useNativeInputs] =
  createRequiredContext<NativeInputs>('NativeInputsContext');
