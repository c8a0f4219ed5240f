import { isNewbornRule } from '../age/ageRule';
import { buildAdvice, type Advice } from './advice';
import { buildDayPlan } from './dayPlan';
import type { DayPlan } from './plan';
import { createPlanContext, type PlanInput } from './planContext';

export type Schedule = DayPlan | Advice;

/** Returns advice under 13 weeks and the full day plan from then on. */
export function buildSchedule(input: PlanInput): Schedule {
  return isNewbornRule(createPlanContext(input).rule) ? buildAdvice(input) : buildDayPlan(input);
}
