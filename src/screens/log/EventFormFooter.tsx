import type { BabyEvent, EventContent } from '../../domain/events/event';
import { DeleteEventButton } from './DeleteEventButton';
import { NoteField } from './NoteField';
import { SaveButton } from './SaveButton';
import type { EventDraft } from './useEventDraft';

interface EventFormFooterProps<Content extends EventContent> {
  form: EventDraft<Content>;
  /** The events that the form edits; unset for a new event. */
  savedEvents: readonly BabyEvent[] | undefined;
  onSave: () => void;
}

export function EventFormFooter<Content extends EventContent>({
  form,
  savedEvents,
  onSave,
}: EventFormFooterProps<Content>) {
  return (
    <>
      <NoteField
        value={form.draft.note}
        maxLength={form.maxNoteLength}
        error={form.getFieldError('note')}
        onChange={(note) => form.updateDraft({ ...form.draft, note })}
      />
      <SaveButton onSave={onSave} />
      {savedEvents && <DeleteEventButton events={savedEvents} />}
    </>
  );
}
