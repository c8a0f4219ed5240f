export function ScheduleUpsell() {
  return null;
}
