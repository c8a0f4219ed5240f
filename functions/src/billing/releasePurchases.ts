export async function releasePurchases(_userId: string): Promise<void> {}
