import type { Action } from './Button';
import { IconButton } from './IconButton';

/** The close icon that dismisses a card or clears a field. */
export function DismissButton(action: Action) {
  return <IconButton {...action} icon="close" color="textSecondary" hasBackground={false} />;
}
