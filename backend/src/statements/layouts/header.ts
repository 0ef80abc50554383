import { mentionsForeignCurrency } from "../cells/currency";
import { foldWording } from "../cells/wording";
import { NAME_PATTERNS, type Term, VOCABULARY } from "./vocabulary";

const MAX_NAME_LENGTH = 80;
/** A bracketed unit or remark. `(年)`, `(月)` and `(日)` are part of the name. */
const QUALIFIER = /[([【](?![年月日]\))[^()[\]【】]*[)\]】]/g;
/** Hiragana in a column name are honorifics and inflections, which vary between institutions. */
const INSIGNIFICANT_CHARACTER = /[^\p{L}\p{N}]|\p{Script=Hiragana}|(?<=.)(円|jpy)$/gu;
const LOCAL_AMOUNT_NAME = /(現地|海外|外貨).*額|(foreign|original|local).*amount/;
/** `[円/現地通貨]` leaves the currency to another column. */
const YEN_UNIT = /[円¥￥\\](?![/／])|jpy/i;
const YEN_EQUIVALENT = /円貨?(換算|相当)/;
/** The qualifier in `金額（支出）` or `受渡金額（受取）`. */
const SIDE_QUALIFIER = /(?<=[([【]).{1,12}?(?=[)\]】])/;
const SIDE_TERMS = ["outflow", "inflow", "payment"];

interface HeaderColumn {
  index: number;
  text: string;
  name: string;
  /** Undefined if the name is unknown, and null if the column is known to be irrelevant. */
  term: string | null | undefined;
  rank: number;
  isForeign: boolean;
}

function foldColumnName(text: string): string {
  const wording = foldWording(text.slice(0, MAX_NAME_LENGTH));
  return (wording.replace(QUALIFIER, "") || wording).replace(INSIGNIFICANT_CHARACTER, "");
}

const MEANINGS = new Map(
  Object.entries(VOCABULARY).flatMap(([term, names]) =>
    names.map((name, rank) => [name, { term, rank }] as const),
  ),
);

/** Finds the meaning of a name such as `出金 Withdrawal`. In `明細No`, the second word is no translation. */
function findBilingualMeaning(name: string) {
  const englishTerm = MEANINGS.get(name.replace(/[^a-z]/g, ""))?.term;
  if (englishTerm === undefined || englishTerm === "exportId") return undefined;
  return MEANINGS.get(name.replace(/[a-z]/g, ""));
}

function findMeaning(text: string, name: string) {
  const meaning = MEANINGS.get(name) ?? findBilingualMeaning(name);
  if (meaning?.term !== "amount") return meaning;
  const side = MEANINGS.get(foldColumnName(SIDE_QUALIFIER.exec(foldWording(text))?.[0] ?? ""));
  return side && SIDE_TERMS.includes(side.term) ? side : meaning;
}

function parseColumn(text: string, index: number): HeaderColumn {
  const name = foldColumnName(text);
  const meaning = findMeaning(text, name) ?? {
    term: NAME_PATTERNS.find(([pattern]) => pattern.test(name))?.[1],
    rank: Number.MAX_SAFE_INTEGER,
  };
  const isForeign =
    LOCAL_AMOUNT_NAME.test(name) || mentionsForeignCurrency(text) || /[(（]外貨/.test(text);
  return { index, text, name, ...meaning, isForeign };
}

/** A candidate header row, queried for column indexes by meaning or by name. */
export class Header {
  private readonly columns: HeaderColumn[];

  constructor(cells: string[]) {
    this.columns = cells.flatMap((text, index) => (text === "" ? [] : parseColumn(text, index)));
  }

  /** Returns the matching columns, best first. Foreign amounts are returned only if all are. */
  findByTerm(...terms: Term[]): number[] {
    const matches = terms.flatMap((term) =>
      this.columns.filter((column) => column.term === term).sort((a, b) => a.rank - b.rank),
    );
    const yenMatches = matches.filter((column) => !column.isForeign);
    return (yenMatches.length > 0 ? yenMatches : matches).map((column) => column.index);
  }

  findByName(text: string): number[] {
    const name = foldColumnName(text);
    return this.columns.filter((column) => column.name === name).map((column) => column.index);
  }

  findUnknown(namePattern: RegExp): number[] {
    return this.columns
      .filter(({ term, name }) => term === undefined && namePattern.test(name))
      .map((column) => column.index);
  }

  /** Returns the columns that hold an exchange rate or an amount converted to yen. */
  findConversions(): number[] {
    return this.columns
      .filter(({ term, text }) => term === "exchangeRate" || YEN_EQUIVALENT.test(text))
      .map((column) => column.index);
  }

  isForeign(index: number): boolean {
    return this.columns.some((column) => column.index === index && column.isForeign);
  }

  /** True if a currency column would describe some other amount than those in `amountIndexes`. */
  impliesYen(amountIndexes: number[]): boolean {
    return this.columns.some(({ index, text, isForeign }) =>
      amountIndexes.includes(index) ? YEN_UNIT.test(text) : isForeign,
    );
  }
}
