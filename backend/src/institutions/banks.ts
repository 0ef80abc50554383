import { createRequire } from "node:module";
import { z } from "zod";
import { readDataTable } from "../common/data-table";
import { aliasListSchema, type InstitutionRecord } from "./records";

const normalizedTextSchema = z.string().transform((text) => text.normalize("NFKC"));
const zenginEntrySchema = z.object({
  code: z.string(),
  name: normalizedTextSchema,
  kana: normalizedTextSchema,
});
type ZenginEntry = z.infer<typeof zenginEntrySchema>;

const bankNameRowSchema = z.object({
  code: z.string(),
  name: z.string(),
  aliases: aliasListSchema,
});

/** Wise, custody and wholesale trust banks, central bodies, and the resolution corporation. */
const NON_CONSUMER_CODES = [200, 295, 297, 311, 320, 321, 324, 1000, 2010, 2213, 2950];
const SBJ_BANK_CODE = 472;

/** Zengin abbreviates a co-operative's legal form, and omits 銀行 from a bank's name. */
const COOPERATIVE_FORMS = [
  { short: "信金", shortKana: "シンキン", full: "信用金庫", fullKana: "シンヨウキンコ" },
  { short: "信組", shortKana: "シンクミ", full: "信用組合", fullKana: "シンヨウクミアイ" },
  { short: "労金", shortKana: "ロウキン", full: "労働金庫", fullKana: "ロウドウキンコ" },
  {
    short: "農協",
    shortKana: "ノウキヨウ",
    full: "農業協同組合",
    fullKana: "ノウギョウキョウドウクミアイ",
    brands: ["JA", "JAバンク", "JA Bank", "ジェイエイ", "ジェーエー"],
  },
  {
    short: "信漁連",
    shortKana: "シンギヨレン",
    full: "信用漁業協同組合連合会",
    fullKana: "シンヨウギョギョウキョウドウクミアイレンゴウカイ",
    brands: ["JFマリンバンク"],
  },
  {
    short: "漁協",
    shortKana: "ギヨキヨウ",
    full: "漁業協同組合",
    fullKana: "ギョギョウキョウドウクミアイ",
    brands: ["JFマリンバンク"],
  },
];

function servesConsumers(entry: ZenginEntry): boolean {
  const code = Number(entry.code);
  const isForeignBank = (code >= 401 && code <= 499) || (code >= 600 && code <= 999);
  const isAgriculturalFederation = code >= 3000 && code <= 3046;
  if (isForeignBank) return code === SBJ_BANK_CODE;
  return !isAgriculturalFederation && !NON_CONSUMER_CODES.includes(code);
}

function readZenginEntries(): ZenginEntry[] {
  const require = createRequire(import.meta.url);
  const entriesByCode = z.record(z.string(), zenginEntrySchema).parse(require("zengin-code"));
  return Object.values(entriesByCode).sort((a, b) => Number(a.code) - Number(b.code));
}

function expandNames({ name, kana }: ZenginEntry): { fullName: string; aliases: string[] } {
  const form = COOPERATIVE_FORMS.find(
    ({ short, shortKana }) => name.endsWith(short) || kana.endsWith(shortKana),
  );
  if (!form) return { fullName: `${name}銀行`, aliases: [name, kana, `${kana}ギンコウ`] };

  const stem = name.replace(form.short, "");
  const kanaStem = kana.replace(form.shortKana, "");
  const brandNames = (form.brands ?? []).flatMap((brand) => [
    brand,
    brand + stem,
    brand + kanaStem,
  ]);
  return {
    fullName: stem + form.full,
    aliases: [name, kana, stem + form.shortKana, kanaStem + form.fullKana, ...brandNames],
  };
}

export function loadBankRecords(): InstitutionRecord[] {
  const overrides = readDataTable("bank-names.tsv", bankNameRowSchema);
  const overridesByCode = new Map(overrides.map((override) => [override.code, override]));
  return readZenginEntries()
    .filter(servesConsumers)
    .map((entry) => {
      const { fullName, aliases } = expandNames(entry);
      const override = overridesByCode.get(entry.code);
      return {
        id: `bank-${entry.code}`,
        name: override?.name || fullName,
        type: "bank",
        aliases: [entry.code, ...aliases, ...(override?.aliases ?? [])],
      };
    });
}
