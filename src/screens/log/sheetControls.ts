import { createRequiredContext } from '../../hooks/createRequiredContext';
import type { LogRequest } from './logRequest';

/** What a form can do with the Log event sheet that contains it. */
interface SheetControls {
  setIsDirty(isDirty: boolean): void;
  /** Replaces the form, after a confirmation if it has unsaved changes. */
  switchForm(request: LogRequest): void;
  /** Closes without a confirmation, as after a save or delete. */
  closeSheet(): void;
  /** Ignores `action` during the closing animation, in which the form still receives taps. */
  runWhileOpen(action: () => void): void;
}

export const [SheetControlsContext, useSheetControls] =
  createRequiredContext<SheetControls>('SheetControlsContext');
