import type { DayPlan, PlannedSleep } from '../../../domain/schedule/plan';
import type { TextContext } from '../textContext';

function getReasonValues({ reason }: PlannedSleep, plan: DayPlan, context: TextContext) {
  const { formatDuration, formatTime, formatTimeRange } = context;
  return {
    window: formatDuration(reason.windowMinutes),
    usualWindow: formatDuration(reason.windowMinutes - reason.shiftMinutes),
    shift: formatDuration(Math.abs(reason.shiftMinutes)),
    bedtime: formatTime(plan.bedtime.start),
    bedWindow: formatTimeRange({ start: plan.day.bedWindowStart, end: plan.day.bedWindowEnd }),
  };
}

/** Returns the one-line reason, such as "18 m earlier after a short nap". */
export function summarizeReason(sleep: PlannedSleep, plan: DayPlan, context: TextContext): string {
  return context.t(`reason.summary.${sleep.reason.type}`, getReasonValues(sleep, plan, context));
}

export function explainReason(sleep: PlannedSleep, plan: DayPlan, context: TextContext): string {
  return context.t(`reason.detail.${sleep.reason.type}`, getReasonValues(sleep, plan, context));
}
