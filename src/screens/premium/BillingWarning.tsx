export function BillingWarning() {
  return null;
}
