import type { InstitutionType } from "@tsuzuri/shared";

/** Listed after the partner bank, in this order, and preferred among equal search matches. */
export const POPULAR_IDS_BY_TYPE: Record<InstitutionType, string[]> = {
  bank: [
    "bank-9900",
    "bank-0005",
    "bank-0009",
    "bank-0001",
    "bank-0010",
    "bank-0036",
    "bank-0038",
    "bank-0033",
  ],
  credit_card: [
    "rakuten-card",
    "smbc-card",
    "jcb-card",
    "aeon-card",
    "paypay-card",
    "d-card",
    "epos-card",
    "saison-card",
  ],
  emoney: ["suica", "pasmo", "paypay", "nanaco", "waon", "rakuten-edy"],
  securities: ["sbi-securities", "rakuten-securities", "nomura-securities", "monex-securities"],
  debit_card: ["rakuten-bank-debit", "sony-bank-wallet", "smbc-debit"],
  points: ["rakuten-points", "d-points", "v-points", "ponta-points"],
  mobile: ["docomo", "au", "softbank", "rakuten-mobile"],
  other: ["amazon", "nenkin-net"],
};
