/** The wording of a transaction's push and e-mail. The server sends it and the app previews it. */
import type { Language } from "./profile";
import { formatSignedYen } from "./yen";

/** Keeps a payload far below the gateways' limit of 4,096 bytes. */
const MAX_PUSH_DESCRIPTION_LENGTH = 80;

export interface AnnouncedTransaction {
  accountName: string;
  date: string;
  amount: number;
  description: string;
  categoryName: string;
}

export interface PushText {
  title: string;
  body: string;
}

const WORDING = {
  ja: {
    deposit: { title: "入金がありました", subject: "【つづり】大きな入金がありました" },
    withdrawal: { title: "出金がありました", subject: "【つづり】大きな出金がありました" },
  },
  en: {
    deposit: { title: "New deposit", subject: "Tsuzuri: a large deposit" },
    withdrawal: { title: "New withdrawal", subject: "Tsuzuri: a large withdrawal" },
  },
};

function getWording(language: Language, amount: number) {
  return WORDING[language][amount > 0 ? "deposit" : "withdrawal"];
}

function truncateDescription(description: string): string {
  const characters = [...description];
  if (characters.length <= MAX_PUSH_DESCRIPTION_LENGTH) return description;
  return `${characters.slice(0, MAX_PUSH_DESCRIPTION_LENGTH).join("")}…`;
}

export function composeTransactionPush(
  { accountName, amount, description, categoryName }: Omit<AnnouncedTransaction, "date">,
  { language, showDetails }: { language: Language; showDetails: boolean },
): PushText {
  const { title } = getWording(language, amount);
  if (!showDetails) return { title, body: accountName };
  return {
    title: `${title} ${formatSignedYen(amount)}`,
    body: `${truncateDescription(description)} · ${categoryName}\n${accountName}`,
  };
}

/** Holds no amount, because a mail app shows the subject on a locked phone. */
export function composeLargeMoveSubject(language: Language, amount: number): string {
  return getWording(language, amount).subject;
}
