import { BottomSheetTextInput } from '@gorhom/bottom-sheet';

import type { NativeInputs } from './nativeInputs';
import { PlatformDateTimePicker } from './PlatformDateTimePicker';

export const platformInputs: NativeInputs = {
  DateTimePicker: PlatformDateTimePicker,
  SheetTextInput: BottomSheetTextInput,
};
