export function AgeGuideScreen() {
  return null;
}
