/** Reads from a description whom a payment was with. Patterns apply to folded text. */
import { foldWords } from "@tsuzuri/shared";
import { findBrandsInDescription } from "../../categories/categorizer/payment-brands";
import type { LinkedAccount } from "./linked-accounts";

const REMITTANCE_WORD = /振込|フリコミ|送金|ソウキン/;
const BOOK_TRANSFER_WORD = /(?<!口座|コウザ)(?:振替|フリカエ)/;
const SELF_WORD = /本人|ホンニン|自己名義|自分|自口座|資金移動|シキンイドウ|口座間/;
const DEBIT_CARD_WORD = /デビツト|debit|visa|jcb|mastercard|^[a-z]\d{6}/;
const BANK_WORD = /銀行|ギンコウ|信金|シンキン|信用金庫|労金|ロウキン|農協|ユウチヨ/;
const BRANCH_NAME = /(?<=^| |銀行|ギンコウ)(?:(?!銀行|ギンコウ)[^ ])+(?:支店|シテン|営業部)/g;
/** Words that say how money moved, not to whom. */
const CHANNEL_WORDS = new RegExp(
  [
    "(?:他行|当行|定額|自動|ネツト|インターネツト|パソコン|モバイル|コトラ|atm|ib|web)*" +
      "(?:オ?振込ミ?|フリコミ|送金|ソウキン|振替|フリカエ)(?:先|元|入金|出金)?",
    "入金|出金|普通預金|普通|貯蓄預金|口座|コウザ|依頼人名?|様|transfer",
    "(?<= )(?:サマ|ヘ|カラ|ヨリ|to|from)(?= |$)",
    "[^\\p{L}]",
  ].join("|"),
  "gu",
);
/** What is left of an institution's name and its particle once the name is removed. */
const NAME_SUFFIX = /^(?:銀行|ギンコウ|bank)?(?:ヘノ?$|カラノ?$|ヨリ$|宛)?/;
/** A shorter name could be a surname, which a whole family shares. */
const MIN_PARTIAL_NAME_LENGTH = 5;

export interface Wording {
  /** The user's other accounts that the description names. */
  namedAccounts: LinkedAccount[];
  /** Whether it names any card issuer, wallet or carrier, linked or not. */
  hasBrand: boolean;
  /** What remains without channel words and the names of the user's institutions. */
  party: string;
  isRemittance: boolean;
  isBookTransfer: boolean;
  isSelfAddressed: boolean;
  isDebitCardUse: boolean;
}

function removeInstitutionName(text: string, name: string): string {
  const index = text.indexOf(name);
  if (index === -1) return text;
  return text.slice(0, index) + text.slice(index + name.length).replace(NAME_SUFFIX, "");
}

export function parseWording(description: string, linkedAccounts: LinkedAccount[]): Wording {
  const words = foldWords(description);
  const text = words.replaceAll(" ", "");
  const brands = findBrandsInDescription(description);
  const party = words.replace(BRANCH_NAME, "").replace(CHANNEL_WORDS, "");
  const namedAccounts = linkedAccounts.filter(
    (account) =>
      account.brands.some((brand) => brands.includes(brand)) ||
      account.names.some((name) => party.includes(name)),
  );
  return {
    namedAccounts,
    hasBrand: brands.length > 0,
    party: namedAccounts.flatMap(({ names }) => names).reduce(removeInstitutionName, party),
    isRemittance: REMITTANCE_WORD.test(text),
    isBookTransfer: BOOK_TRANSFER_WORD.test(text),
    isSelfAddressed: SELF_WORD.test(text),
    isDebitCardUse: DEBIT_CARD_WORD.test(text),
  };
}

/** Allows for a truncated name and for extra words, unless those name an unlinked bank. */
export function isSameParty(first: Wording, second: Wording): boolean {
  if (first.party === second.party) return first.party !== "";
  const isFirstShorter = first.party.length < second.party.length;
  const shorter = isFirstShorter ? first.party : second.party;
  const longer = isFirstShorter ? second.party : first.party;
  return (
    shorter.length >= MIN_PARTIAL_NAME_LENGTH && longer.includes(shorter) && !BANK_WORD.test(longer)
  );
}
