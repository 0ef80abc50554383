import type { BuiltInCategoryId } from "@tsuzuri/shared";

export interface Categorization {
  categoryId: BuiltInCategoryId;
  subcategoryId: string | null;
}

export const UNCATEGORISED: Categorization = { categoryId: "uncategorised", subcategoryId: null };

/** Roles that give a category, strongest first. docs/categories.md describes every role. */
export const CATEGORY_ROLES = ["override", "name", "word", "fallback", "hint"] as const;

/** Roles that only describe the structure of a description. */
export const STRUCTURE_ROLES = [
  "prefix",
  "transfer",
  "location",
  "surname",
  "company",
  "refund",
  "ignore",
] as const;

export const DIRECTIONS = ["in", "out"] as const;
export const ACCOUNT_SCOPES = ["bank", "card", "emoney", "securities"] as const;

export type KeywordRole = (typeof CATEGORY_ROLES)[number] | (typeof STRUCTURE_ROLES)[number];
export type Direction = (typeof DIRECTIONS)[number];
export type AccountScope = (typeof ACCOUNT_SCOPES)[number];

/** What a section header of a keyword file says about the keywords under it. */
export interface KeywordSection {
  role: KeywordRole;
  category: Categorization;
  /** Undefined means both directions. */
  direction: Direction | undefined;
  /** Empty means every account except a securities account. */
  accountScopes: AccountScope[];
}

/** The sides of a keyword that must lie on a word boundary. */
export type BoundaryRule = "none" | "either" | "start" | "end" | "both";

/** Where a keyword must lie in the payee, which is the description after its prefixes. */
export type PositionRule = "anywhere" | "leading" | "whole";

export interface Keyword extends KeywordSection {
  /** Folded, without separators. */
  text: string;
  /** The first spelling of the entry, folded. It identifies the merchant or brand. */
  entryId: string;
  kanaLength: number;
  boundaryRule: BoundaryRule;
  positionRule: PositionRule;
}

/** True for the roles that are matched like a proper name, with stricter word boundaries. */
export function isNameLikeRole(role: KeywordRole): boolean {
  return role === "name" || role === "fallback" || role === "hint";
}

export function hasCategory({ category }: Keyword): boolean {
  return category !== UNCATEGORISED;
}

export interface KeywordMatch {
  keyword: Keyword;
  begin: number;
  end: number;
}
