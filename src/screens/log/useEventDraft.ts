import { isEqual } from 'es-toolkit/predicate';
import { useState } from 'react';

import type { EventContent } from '../../domain/events/event';
import { createEventContentSchema, MAX_NOTE_LENGTH } from '../../domain/events/eventSchema';
import { useServices } from '../../hooks/useServices';
import { useValidationMessage } from '../../hooks/useValidationMessage';
import { useSheetControls } from './sheetControls';

interface FieldIssue {
  path: PropertyKey[];
  message: string;
}

export type EventDraft<Content extends EventContent> = ReturnType<typeof useEventDraft<Content>>;

/** Holds the content that an event form edits, with its validation errors. */
export function useEventDraft<Content extends EventContent>(createInitialDraft: (now: number) => Content) {
  const { setIsDirty } = useSheetControls();
  const { clock } = useServices();
  const getValidationMessage = useValidationMessage();
  const [initialDraft] = useState(() => createInitialDraft(clock.getNow()));
  const [draft, setDraft] = useState(initialDraft);
  const [issues, setIssues] = useState<FieldIssue[]>();
  // The joined notes of a merged sleep may already exceed the limit for typed notes.
  const maxNoteLength = Math.max(MAX_NOTE_LENGTH, initialDraft.note?.length ?? 0);

  function updateDraft(changes: Partial<Content>) {
    const nextDraft = { ...draft, ...changes };
    setDraft(nextDraft);
    setIssues(undefined);
    setIsDirty(!isEqual(nextDraft, initialDraft));
  }

  /** Passes valid `content` to `onValid`, and otherwise shows its errors. */
  function submitContent(content: Content, onValid: (content: Content) => void) {
    const trimmed = { ...content, note: content.note?.trim() || null };
    const result = createEventContentSchema(clock.getNow(), maxNoteLength).safeParse(trimmed);
    setIssues(result.error?.issues);
    if (result.success) onValid(trimmed);
  }

  const getFieldError = (field: keyof Content) =>
    getValidationMessage(issues?.find((issue) => issue.path[0] === field));
  return { draft, maxNoteLength, updateDraft, submitContent, getFieldError };
}
