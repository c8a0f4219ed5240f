export function SleepAmountScreen() {
  return null;
}
