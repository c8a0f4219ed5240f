import type { TFunction } from 'i18next';

import type { AgeRange, Article } from '../../data/articles/catalog';
import { convertWeeksToMonths } from '../../domain/articles/ageUnits';
import { isRegression } from '../../domain/articles/articles';

const MAX_COUNTDOWN_WEEKS = 8;
const MAX_RANGE_END_MONTHS = 36;

/** Returns the title of an article that applies at the baby's present age. */
export function getCurrentHeadline(t: TFunction, article: Article): string {
  const title = t(`learn.articles.${article.id}.title`);
  return isRegression(article) ? t('learn.development.likelyNow', { title }) : title;
}

export function describeAgeRange(t: TFunction, { fromWeeks, toWeeks }: AgeRange): string {
  if (fromWeeks === 0) return t('learn.age.firstWeeks', { weeks: toWeeks + 1 });
  const [from, to] = [convertWeeksToMonths(fromWeeks), convertWeeksToMonths(toWeeks)];
  return to > MAX_RANGE_END_MONTHS
    ? t('learn.age.fromMonths', { from })
    : t('learn.age.months', { from, to });
}

/** Counts down to a range that starts soon, and otherwise names its ages. */
export function describeTiming(t: TFunction, ageRange: AgeRange, ageWeeks: number): string {
  const weekCount = ageRange.fromWeeks - ageWeeks;
  const isSoon = weekCount > 0 && weekCount <= MAX_COUNTDOWN_WEEKS;
  return isSoon ? t('learn.age.inWeeks', { count: weekCount }) : describeAgeRange(t, ageRange);
}
