export function WindDownScreen() {
  return null;
}
