import { findBuiltInCategory, foldWords } from "@tsuzuri/shared";
import {
  ACCOUNT_SCOPES,
  type BoundaryRule,
  CATEGORY_ROLES,
  type Categorization,
  DIRECTIONS,
  isNameLikeRole,
  type Keyword,
  type KeywordRole,
  type KeywordSection,
  type PositionRule,
  STRUCTURE_ROLES,
  UNCATEGORISED,
} from "./keyword";
import { getKanaLength, getScript, segmentText } from "./segmentation";
import { listSpellingVariants } from "./spelling-variants";

const HEADER_OPTIONS = new Set<string>([...CATEGORY_ROLES, ...DIRECTIONS, ...ACCOUNT_SCOPES]);

/** Folds a spelling as descriptions are folded, which also drops its markers. */
export function foldKeyword(spelling: string): string {
  return segmentText(foldWords(spelling)).text;
}

function parseCategory(id: string): Categorization {
  const category = findBuiltInCategory(id.replace(/\..*/, ""));
  const subcategory = category?.subcategories.find((candidate) => candidate.id === id);
  if (!category || (id !== category.id && !subcategory)) {
    throw new Error(`Unknown category id "${id}" in a keyword section header`);
  }
  return { categoryId: category.id, subcategoryId: subcategory?.id ?? null };
}

function parseHeader(header: string): KeywordSection {
  const [subject = "", ...options] = header.slice(1, -1).split(" ");
  const unknownOption = options.find((option) => !HEADER_OPTIONS.has(option));
  if (unknownOption !== undefined) {
    throw new Error(`Unknown option "${unknownOption}" in keyword section header ${header}`);
  }
  const structureRole = STRUCTURE_ROLES.find((role) => role === subject);
  return {
    role: structureRole ?? CATEGORY_ROLES.find((role) => options.includes(role)) ?? "name",
    category: structureRole ? UNCATEGORISED : parseCategory(subject),
    direction: DIRECTIONS.find((direction) => options.includes(direction)),
    accountScopes: ACCOUNT_SCOPES.filter((scope) => options.includes(scope)),
  };
}

/** Short keywords occur inside unrelated words, so they need more of a boundary. */
function getDefaultBoundaryRule(text: string, kanaLength: number, role: KeywordRole): BoundaryRule {
  if (role === "surname") return "both";
  if (role === "location" || role === "ignore" || kanaLength >= 6) return "none";
  const isLatin = getScript(text.charCodeAt(0)) === "latin";
  if (isLatin || isNameLikeRole(role) || role === "prefix") {
    if (kanaLength < 4) return "both";
    return kanaLength < 5 && role !== "word" ? "start" : "either";
  }
  if (kanaLength < 3) return "both";
  return kanaLength < 4 ? "either" : "none";
}

function parseBoundaryMarkers(spelling: string): BoundaryRule | undefined {
  if (spelling.endsWith('"')) return "both";
  if (spelling.startsWith("*")) return spelling.endsWith("*") ? "none" : "end";
  return spelling.endsWith("*") ? "start" : undefined;
}

function parsePositionMarker(spelling: string): PositionRule {
  if (spelling.startsWith("=")) return "whole";
  return spelling.startsWith("^") ? "leading" : "anywhere";
}

function parseEntry(entry: string, section: KeywordSection): Keyword[] {
  const { role, category, direction, accountScopes } = section;
  const spellings = entry.split("|");
  const variants = role === "name" ? spellings.flatMap(listSpellingVariants) : [];
  const keywords: Keyword[] = [];
  for (const spelling of [...spellings, ...variants]) {
    const text = foldKeyword(spelling);
    if (text === "") throw new Error(`Keyword entry "${entry}" has an empty spelling`);
    if (keywords.some((keyword) => keyword.text === text)) continue;
    const kanaLength = getKanaLength(text);
    keywords.push({
      role,
      category,
      direction,
      accountScopes,
      text,
      entryId: keywords[0]?.text ?? text,
      kanaLength,
      boundaryRule:
        parseBoundaryMarkers(spelling) ?? getDefaultBoundaryRule(text, kanaLength, role),
      positionRule: parsePositionMarker(spelling),
    });
  }
  return keywords;
}

/** Parses a file of `data/category-keywords`. docs/categories.md describes the format. */
export function parseKeywordFile(content: string): Keyword[] {
  const keywords: Keyword[] = [];
  let section: KeywordSection | undefined;
  for (const line of content.split("\n").map((rawLine) => rawLine.trim())) {
    if (line === "" || line.startsWith("#")) continue;
    if (line.startsWith("[")) {
      section = parseHeader(line);
    } else if (section) {
      for (const entry of line.split(",")) keywords.push(...parseEntry(entry.trim(), section));
    } else {
      throw new Error(`Keyword line "${line}" precedes the first section header`);
    }
  }
  return keywords;
}
