import { DAY_MS } from '@/domain/policies/calendar';

export function devReceipt(purchaseId: string, days: number): string {
  return `dev-receipt:${purchaseId}:${Date.now() + Math.round(days * DAY_MS)}`;
}

/** Takes a receipt at its word. Only the dev entry of the functions is handed this. */
export async function checkDevReceipt(
  receipt: string,
): Promise<{ purchaseId: string; paidUntil: number } | undefined> {
  const [, purchaseId, paidUntil] = /^dev-receipt:([\w-]{1,64}):(\d{1,14})$/.exec(receipt) ?? [];
  return purchaseId ? { purchaseId, paidUntil: Number(paidUntil) } : undefined;
}
