export function WakeWindowCalculatorScreen() {
  return null;
}
