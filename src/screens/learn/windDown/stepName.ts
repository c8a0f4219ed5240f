import type { TFunction } from 'i18next';

import type { WindDownStep } from '../../../domain/windDown/windDown';

export function getStepName(t: TFunction, step: WindDownStep): string {
  return step.name === null ? t(`learn.windDown.steps.${step.id}`) : step.name;
}
