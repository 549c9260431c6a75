import { receiptSchema } from "@brierly/shared/schemas/receipt";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { useQuery } from "@tanstack/react-query";
import { z } from "zod";

import { useSession } from "../session/session-provider";

const paidReceiptSchema = z.object({
  memberId: z.string(),
  /** What the member chose. The receipt of a downgrade still names the plan in force. */
  productId: z.string(),
  receipt: receiptSchema,
  paidAt: z.number(),
});

/** A purchase that the store has charged for, kept on the device until our server has answered. */
export type PaidReceipt = z.infer<typeof paidReceiptSchema>;

export const PAID_RECEIPT_KEY = "brierly.paid-receipt";

function storageKey(memberId: string): string {
  return `${PAID_RECEIPT_KEY}.${memberId}`;
}

export function keepPaidReceipt(paid: PaidReceipt): Promise<void> {
  return AsyncStorage.setItem(storageKey(paid.memberId), JSON.stringify(paid));
}

export function dropPaidReceipt(memberId: string): Promise<void> {
  return AsyncStorage.removeItem(storageKey(memberId));
}

async function readPaidReceipt(memberId: string): Promise<PaidReceipt | null> {
  const saved = await AsyncStorage.getItem(storageKey(memberId));
  return saved === null ? null : paidReceiptSchema.parse(JSON.parse(saved));
}

/** The member's purchase that is paid but not yet verified, if there is one. */
export function usePaidReceipt(): PaidReceipt | null {
  const memberId = useSession().user?.id;
  const { data } = useQuery({
    queryKey: [PAID_RECEIPT_KEY, memberId],
    queryFn: () => (memberId ? readPaidReceipt(memberId) : null),
    networkMode: "always",
  });
  return data ?? null;
}
