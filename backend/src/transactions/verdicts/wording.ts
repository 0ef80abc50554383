/** Reads from a description whom a payment was with. Patterns apply to folded text. */
import { foldWords } from "@tsuzuri/shared";
import { findBrandsInDescription } from "../../categories/categorizer/payment-brands";
import { REMITTANCE_WORD } from "../../categories/learning";
import { isEitherContained } from "../merchant-comparison";
import type { LinkedSubAccount } from "./linked-sub-accounts";

/** 口座振替 followed by a name is a direct debit. */
const BOOK_TRANSFER_WORD = /(?<!口座|コウザ)(?:振替|フリカエ)|^(?:口座振替|コウザフリカエ)$/;
const REPAYMENT_WORD = /支払|シハライ|返済|ヘンサイ|入金|引キ?落|振替|フリカエ|payment/;
const SELF_WORD = /本人|ホンニン|自己名義|自分|自口座|資金移動|シキンイドウ|口座間/;
const DEBIT_CARD_WORD = /デビツト|debit|visa|jcb|mastercard|^[a-z]\d{6}/;
/** Legal forms, and the large banks that statements name without one. */
const BANK_WORD =
  /銀行|ギンコウ|信金|シンキン|信用金庫|労金|ロウキン|農協|ユウチヨ|ミズホ|リソナ|三菱|ミツビシ|ufj|三井住友|ミツイスミトモ|楽天|ラクテン/;
const BRANCH_NAME = /(?<=^| |銀行|ギンコウ)(?:(?!銀行|ギンコウ)[^ ])+(?:支店|シテン|営業部)/g;
/** Words that say how money moved, not to whom. */
const CHANNEL_WORDS = new RegExp(
  [
    "(?:他行|当行|定額|自動|ネツト|インターネツト|パソコン|モバイル|コトラ|atm|ib|web)*" +
      "(?:オ?振込ミ?|フリコミ|送金|ソウキン|振替|フリカエ)(?:先|元|入金|出金|ib|fb)?",
    "(?:普通|フツウ|貯蓄|チヨチク|預金|ヨキン|貯金|口座|コウザ)(?:ヘノ?|カラノ?|ヨリ)?",
    "入金|出金|依頼人名?|様|transfer",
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
  /** The card issuers, wallets and carriers that the description names. */
  brands: string[];
  /** What remains without channel words: the names of people and institutions. */
  names: string;
  isRemittance: boolean;
  isBookTransfer: boolean;
  isSelfAddressed: boolean;
  isRepayment: boolean;
  isDebitCardUse: boolean;
}

export function parseWording(description: string): Wording {
  const words = foldWords(description);
  const text = words.replaceAll(" ", "");
  return {
    brands: findBrandsInDescription(description),
    names: words.replace(BRANCH_NAME, "").replace(CHANNEL_WORDS, ""),
    isRemittance: REMITTANCE_WORD.test(text),
    isBookTransfer: BOOK_TRANSFER_WORD.test(text),
    isSelfAddressed: SELF_WORD.test(text),
    isRepayment: REPAYMENT_WORD.test(text),
    isDebitCardUse: DEBIT_CARD_WORD.test(text),
  };
}

function namesAccount(wording: Wording, account: LinkedSubAccount): boolean {
  return (
    account.brands.some((brand) => wording.brands.includes(brand)) ||
    account.names.some((name) => wording.names.includes(name))
  );
}

function removeInstitutionName(text: string, name: string): string {
  const index = text.indexOf(name);
  if (index === -1) return text;
  // A short prefix is part of the institution's name, as in ミツビシufj.
  const prefix = index < MIN_PARTIAL_NAME_LENGTH ? "" : text.slice(0, index);
  return prefix + text.slice(index + name.length).replace(NAME_SUFFIX, "");
}

/** What a description says about a payment with one other account. */
export interface Reference {
  namesOtherAccount: boolean;
  /** Whom the description names besides the two accounts' institutions. */
  party: string;
  namesThirdInstitution: boolean;
}

export function parseReference(
  wording: Wording,
  ownAccount: LinkedSubAccount | null,
  otherAccount: LinkedSubAccount | null,
): Reference {
  const accounts = [otherAccount, ownAccount].filter((account) => account !== null);
  const party = accounts.flatMap(({ names }) => names).reduce(removeInstitutionName, wording.names);
  const namesThirdBrand =
    wording.brands.length > 0 && !accounts.some((account) => namesAccount(wording, account));
  return {
    namesOtherAccount: otherAccount !== null && namesAccount(wording, otherAccount),
    party,
    namesThirdInstitution: namesThirdBrand || BANK_WORD.test(party),
  };
}

/** Allows for a truncated name and for extra words. */
export function isSameParty(first: string, second: string): boolean {
  if (first === second) return first !== "";
  return isEitherContained(first, second, MIN_PARTIAL_NAME_LENGTH);
}
