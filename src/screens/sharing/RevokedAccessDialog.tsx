export function RevokedAccessDialog() {
  return null;
}
