export function SharingScreen() {
  return null;
}
