import { MAX_ACCOUNT_NAME_LENGTH, type BankLogin } from "@tsuzuri/shared";
import { createHash } from "node:crypto";
import { negateYen, parseAmountCell } from "../statements/cells/amount-cell";
import { readText, splitSelection, type Page, type Selection } from "./browser/page";
import type { SiteVisit } from "./browser/site-visit";
import { SiteError } from "./errors";
import { MASK, maskLogin } from "./mask-login";
import type { SubAccountGroup } from "./profiles/site-profile";

/** 16 bits tell one login's sub-accounts apart, and are too few to recover a number from. */
const KEY_DIGEST_LENGTH = 4;
/** Five or more digits or mask characters, in any grouping. */
const ACCOUNT_NUMBER = /[\d０-９*＊](?:[\s\-－]?[\d０-９*＊]){4,}/g;

export interface ListedSubAccount {
  key: string;
  name: string;
  /** Null if the list does not show it. */
  balance: number | null;
  group: SubAccountGroup;
  page: Page;
  item: Selection;
}

function deriveKey({ key, identifier }: SubAccountGroup, item: Selection): string {
  if (identifier === undefined) return key;
  const foldedIdentifier = readText(item, identifier).normalize("NFKC").replace(/[\s-]/g, "");
  const digest = createHash("sha256").update(foldedIdentifier).digest("hex");
  return `${key}-${digest.slice(0, KEY_DIGEST_LENGTH)}`;
}

function readName({ name, key }: SubAccountGroup, item: Selection, login: BankLogin): string {
  if (typeof name === "string") return name;
  const text = readText(item, name.selector);
  if (text.trim() === "") throw new SiteError("unrecognized_page", `The name of ${key} is empty`);
  const redactedName = maskLogin(text, login)
    .replace(ACCOUNT_NUMBER, "")
    .replace(/\p{Cc}|[(（]\s*[)）]/gu, "")
    .replace(/\s+/g, " ")
    .trim();
  return [...redactedName].slice(0, MAX_ACCOUNT_NAME_LENGTH).join("") || MASK;
}

function readBalance({ balance, key }: SubAccountGroup, item: Selection): number | null {
  if (!balance) return null;
  const text = readText(item, balance.selector);
  // Sites print a dash or a word where the balance is not available.
  if (!/\p{Nd}/u.test(text)) return null;
  const amount = parseAmountCell(text);
  if (typeof amount !== "number") {
    throw new SiteError("unrecognized_page", `The balance of ${key} is not an amount of yen`);
  }
  return balance.isDebt ? negateYen(amount) : amount;
}

function readSubAccounts(
  visit: SiteVisit,
  page: Page,
  group: SubAccountGroup,
  login: BankLogin,
): ListedSubAccount[] {
  const items = page.root.find(group.item);
  if (items.length === 0 && !group.isOptional) visit.rejectPage(page, group.item);
  if (items.length > 1 && group.identifier === undefined) {
    throw new SiteError("unrecognized_page", `${group.key} has several items and no identifier`);
  }
  const occurrenceCounts = new Map<string, number>();
  return splitSelection(items).map((item) => {
    const key = deriveKey(group, item);
    const occurrence = (occurrenceCounts.get(key) ?? 0) + 1;
    occurrenceCounts.set(key, occurrence);
    return {
      key: occurrence === 1 ? key : `${key}-${occurrence}`,
      name: readName(group, item, login),
      balance: readBalance(group, item),
      group,
      page,
      item,
    };
  });
}

/** Goes from the current page to the account list. The result has at least one sub-account. */
export async function openAccountList(
  visit: SiteVisit,
  login: BankLogin,
): Promise<ListedSubAccount[]> {
  const { accountList, subAccounts: groups } = visit.profile;
  const { page } = await visit.followSteps(accountList.steps);
  const subAccounts = groups.flatMap((group) => readSubAccounts(visit, page, group, login));
  if (subAccounts.length === 0) visit.rejectPage(page, "any item of subAccounts");
  if (subAccounts.length > visit.limits.maxSubAccounts) {
    throw new SiteError("limit_exceeded", "The account list exceeds maxSubAccounts");
  }
  return subAccounts;
}
