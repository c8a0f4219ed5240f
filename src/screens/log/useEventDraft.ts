import { isEqual } from 'es-toolkit/predicate';
import { useState } from 'react';

import type { EventContent } from '../../domain/events/event';
import { createEventContentSchema, MAX_NOTE_LENGTH } from '../../domain/events/eventSchema';
import { useServices } from '../../hooks/useServices';
import { useValidationMessage } from '../../hooks/useValidationMessage';

interface FieldIssue {
  path: PropertyKey[];
  message: string;
}

/** Holds the content that an event form edits, with its validation errors. */
export function useEventDraft<Content extends EventContent>(
  createInitialDraft: (now: number) => Content,
  onDirtyChange: (isDirty: boolean) => void,
) {
  const { clock } = useServices();
  const getValidationMessage = useValidationMessage();
  const [initialDraft] = useState(() => createInitialDraft(clock.getNow()));
  const [draft, setDraft] = useState(initialDraft);
  const [issues, setIssues] = useState<FieldIssue[]>([]);
  // The joined notes of a merged sleep may already exceed the limit for typed notes.
  const maxNoteLength = Math.max(MAX_NOTE_LENGTH, initialDraft.note?.length ?? 0);

  function updateDraft(changes: Partial<Content>) {
    const nextDraft = { ...draft, ...changes };
    setDraft(nextDraft);
    setIssues([]);
    onDirtyChange(!isEqual(nextDraft, initialDraft));
  }

  /** Returns the content to save, or null after showing its errors. */
  function validateDraft(): Content | null {
    const content = { ...draft, note: draft.note?.trim() || null };
    const result = createEventContentSchema(clock.getNow(), maxNoteLength).safeParse(content);
    setIssues(result.error?.issues ?? []);
    return result.success ? content : null;
  }

  const getFieldError = (field: keyof Content) =>
    getValidationMessage(issues.find((issue) => issue.path[0] === field));
  return { draft, initialDraft, maxNoteLength, updateDraft, validateDraft, getFieldError };
}
