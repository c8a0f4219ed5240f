export function CareSummary() {
  return null;
}
