export function NapCountSetting() {
  return null;
}
