import { isEqual } from 'es-toolkit/predicate';
import type { ComponentType } from 'react';

import type { Baby } from '../../../domain/baby/baby';
import { useBabySelector } from '../../../hooks/useBaby';
import type { RootState } from '../../../store/types';

/** A card that competes for Today's single notice slot. */
export interface Notice {
  selectIsActive: (state: RootState, baby: Baby) => boolean;
  Card: ComponentType;
}

/** `selectSubject` returns what the notice is about, or null while it does not apply. */
export function defineNotice<Subject>(
  selectSubject: (state: RootState, baby: Baby) => Subject | null,
  Content: ComponentType<{ subject: Subject }>,
): Notice {
  function Card() {
    const subject = useBabySelector(selectSubject, isEqual);
    return subject === null ? null : <Content subject={subject} />;
  }
  return { selectIsActive: (state, baby) => selectSubject(state, baby) !== null, Card };
}
