import type { InstitutionType, SubAccountKind } from "@tsuzuri/shared";

const ACCOUNT_TYPES: Record<Exclude<SubAccountKind, "other">, InstitutionType> = {
  deposit: "bank",
  time_deposit: "bank",
  loan: "bank",
  card: "credit_card",
  wallet: "emoney",
  securities: "securities",
  points: "points",
};

/** Returns how a sub-account's rows are read: a card behind a bank's login is still a card. */
export function getAccountType(
  institutionType: InstitutionType,
  kind: SubAccountKind,
): InstitutionType {
  const isDebitCard = kind === "card" && institutionType === "debit_card";
  return kind === "other" || isDebitCard ? institutionType : ACCOUNT_TYPES[kind];
}
