/** Real institutions' layouts. None of them lists pending rows, and only OFX carries ids. */
import { groupDigits } from "@tsuzuri/shared";
import { escapeHtml } from "./html";
import { formatCsv, type BankRow, type BankSubAccount } from "./statement-rows";

function formatAmount(amount: number | null, prefix = ""): string {
  if (amount === null) return "";
  return `${amount < 0 ? "-" : ""}${prefix}${groupDigits(Math.abs(amount))}`;
}

/** Returns the withdrawal cell and the deposit cell. */
function formatAmountCells(amount: number, prefix = ""): string[] {
  const text = formatAmount(Math.abs(amount), prefix);
  return amount < 0 ? [text, ""] : ["", text];
}

function splitDate(date: string): number[] {
  return date.split("-").map(Number);
}

export function formatMufgCsv(rows: BankRow[]): string {
  return formatCsv([
    "日付,摘要,摘要内容,支払い金額,預かり金額,差引残高,メモ,未資金化区分,入払区分".split(","),
    ...rows.map(({ date, description, amount, runningBalance }) => [
      splitDate(date).join("/"),
      description,
      "",
      ...formatAmountCells(amount),
      formatAmount(runningBalance),
      "",
      "",
      amount < 0 ? "振替支払い" : "振替入金",
    ]),
  ]);
}

export function formatOfx(subAccount: BankSubAccount, rows: BankRow[], today: string): string {
  const formatTime = (date: string) => `${date.replaceAll("-", "")}000000[+9:JST]`;
  const transactions = rows.map(
    ({ id, date, amount, description }) =>
      `<STMTTRN><TRNTYPE>${amount < 0 ? "PAYMENT" : "DEP"}<DTPOSTED>${formatTime(date)}` +
      `<TRNAMT>${amount}<FITID>${escapeHtml(String(id ?? ""))}<MEMO>${escapeHtml(description)}</STMTTRN>`,
  );
  const { balance, accountNumber } = subAccount;
  return [
    "OFXHEADER:100\nDATA:OFXSGML\nVERSION:102\nENCODING:UTF-8\nCHARSET:CSUNICODE\n",
    "<OFX><BANKMSGSRSV1><STMTTRNRS><TRNUID>0<STATUS><CODE>0<SEVERITY>INFO</STATUS>",
    "<STMTRS><CURDEF>JPY",
    `<BANKACCTFROM><BANKID>9999<ACCTID>${accountNumber}<ACCTTYPE>SAVINGS</BANKACCTFROM>`,
    "<BANKTRANLIST>",
    ...transactions,
    "</BANKTRANLIST>",
    typeof balance === "number"
      ? `<LEDGERBAL><BALAMT>${balance}<DTASOF>${formatTime(today)}</LEDGERBAL>`
      : "",
    "</STMTRS></STMTTRNRS></BANKMSGSRSV1></OFX>",
  ].join("\n");
}

/** In old-style markup: upper case, with no end tags for rows and cells. */
export function renderYokohamaTable(rows: BankRow[]): string {
  const rowMarkup = rows.map(({ date, amount, runningBalance, description }) => {
    const [year, month, day] = splitDate(date);
    const cells = [
      `${year}年${month}月${day}日`,
      ...formatAmountCells(amount, "\\"),
      amount < 0 ? "出金" : "入金",
      formatAmount(runningBalance, "\\"),
      escapeHtml(description),
    ];
    return `<TR>${cells.map((cell) => `<TD>${cell || "&nbsp;"}`).join("")}`;
  });
  const header = "<TR><TH>取扱日付<TH>お支払金額<TH>お預り金額<TH>取引区分<TH>残高<TH>摘要";
  return `<TABLE CLASS=meisai BORDER=1>${[header, ...rowMarkup].join("\n")}</TABLE>`;
}

/** Purchases are positive and newest first. Refunds follow under a heading, also positive. */
export function formatRakutenCardCsv(rows: BankRow[], billMonth: string): string {
  const month = Number(billMonth.slice(5));
  const header = `利用日,利用店名・商品名,利用者,支払方法,利用金額,支払手数料,支払総額,${month}月支払金額,${(month % 12) + 1}月繰越残高,新規サイン`;
  const newestFirst = rows.toReversed();
  const listLeadingCells = ({ date, description, amount }: BankRow) => [
    date.replaceAll("-", "/"),
    description,
    "本人",
    "1回払い",
    Math.abs(amount),
  ];
  const purchases = newestFirst
    .filter(({ amount }) => amount <= 0)
    .map((row) => [...listLeadingCells(row), 0, -row.amount, -row.amount, 0, "*"]);
  const refunds = newestFirst
    .filter(({ amount }) => amount > 0)
    .map((row) => [...listLeadingCells(row), "", "", "", "", ""]);
  const refundHeading = refunds.length > 0 ? [[], ["■ご利用キャンセルなど"]] : [];
  return formatCsv([header.split(","), ...purchases, ...refundHeading, ...refunds]);
}
