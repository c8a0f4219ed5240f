export function ScheduleModeSetting() {
  return null;
}
