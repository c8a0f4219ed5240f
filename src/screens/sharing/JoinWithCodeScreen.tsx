export function JoinWithCodeScreen() {
  return null;
}
