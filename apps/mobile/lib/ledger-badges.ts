import type { NotCountedReason, Transaction } from "@tsuzuri/shared";
import type { Tone } from "@/constants/theme";

export const LEDGER_BADGE_TONES = {
  new: "info",
  pending: "warning",
  refund: "success",
  transfer: "neutral",
  duplicate: "neutral",
  excluded: "neutral",
  points: "neutral",
} satisfies Record<string, Tone>;
type LedgerBadge = keyof typeof LEDGER_BADGE_TONES;

const NOT_COUNTED_BADGES: Record<NotCountedReason, LedgerBadge> = {
  card_bill: "transfer",
  top_up: "transfer",
  transfer: "transfer",
  transfer_category: "transfer",
  duplicate: "duplicate",
  excluded: "excluded",
  points: "points",
};

export function listLedgerBadges(transaction: Transaction): LedgerBadge[] {
  const badges: LedgerBadge[] = [];
  if (transaction.isNew) badges.push("new");
  if (transaction.pending) badges.push("pending");
  if (transaction.notCounted) badges.push(NOT_COUNTED_BADGES[transaction.notCounted.reason]);
  else if (transaction.kind === "expense" && transaction.amount > 0) badges.push("refund");
  return badges;
}
