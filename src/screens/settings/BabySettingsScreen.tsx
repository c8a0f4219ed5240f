export function BabySettingsScreen() {
  return null;
}
