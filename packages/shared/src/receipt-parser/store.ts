/** Chooses the row that names the shop, by its position, its wording and the rows around it. */
import { findMaximum } from "../statistics";
import type { Entry } from "./entries";
import { classifyLabel } from "./labels";
import {
  countLetters,
  DATE,
  DOCUMENT_TITLE,
  isContactRow,
  isMetadataRow,
  PHONE,
  removeSpaces,
  TIME,
} from "./patterns";
import { isRefundTitle } from "./refund";

const MAX_NAME_LENGTH = 40;
const COMPANY_FORM =
  /株式会社|有限会社|合同会社|\([株有同]\)|医療法人(?:社団|財団)?(?:\s*\S+会(?=\s|$))?/g;
const ISSUER_LABEL =
  /^(?:(?:ご利用)?加盟店名?|店舗?名|ご利用店舗?|発行[者元]|事業者名|医療機関名|駐車場名|連絡先)[\s:]+/;
const TRADE_WORD =
  /マート|スーパー|ストア|ドラッグ|薬局|書[店房]|商店|食堂|カフェ|喫茶|珈琲|ベーカリー|レストラン|酒場|居酒屋|タクシー|交通$|石油|クリニック|医院|病院|[歯内眼]科|パーキング|駐車場|ホテル|旅館|センター|工房|[屋堂亭軒]$/;
/** Ends in 店, but names a trade and not a branch. */
const TRADE_SUFFIX =
  /(?:[書商酒飯茶米花肉魚薬売]|珈琲|百貨|料理|菓子|青果|果物|金物|[文家寝]具|[陶楽]器|呉服|写真|酒販|うどん|そば|寿司|弁当|電[器気]|時計|眼鏡|洋品|雑貨|理[容髪]|豆腐|専門|自転車|パン|コーヒー|クリーニング|ラーメン)店$/;
const BRANCH_SUFFIX = /(?:店|SS|給油所|営業所|料金所|売場)$/;
const SENTENCE =
  /ありがと|有難|いらっしゃ|ようこそ|ござい|(?:[まで]す|ました|ませ)$|くださ|下さ|[こご]ちら|毎度|またの|[!?。、]|thank|welcome|https?:|www\.|^但|^上記|として$|代金?$|印紙|^内訳|コールセンター|問い?合わ?せ/i;
const ADVERTISEMENT =
  /セール|キャンペーン|募集|[催施売付]中|ポイント|クーポン|お買い?得|お得|特売|毎[週月日]|限定|感謝|アプリ|半額|\d+(?:[%倍]|円(?!ショップ|均一)|時間)|の日$|フェア$|祭$|会員|入会/;
const FORM_FIELD =
  /:|\d点$|^(?:現金?|税率|品名|商品名|外来|入院|保険|氏名|患者|代表(?:者|取締役)?.*|院長.*|本人|家族|店内|テイクアウト|イートイン|お?持ち?帰り|再発行)(?:$|[\d(・区種])/;
/** A character that names do not use, or a lone kana or kanji between Latin letters. */
const GARBLED_TEXT =
  /[^A-Za-zé\dぁ-んァ-ヶー一-龠々〆\s&'’.・·-]|[A-Za-z][ぁ-んァ-ヶ一-龠\d][A-Za-z]|[ぁ-んァ-ヶ][A-Za-z\d][ぁ-んァ-ヶ]/;

const WEIGHTS = {
  inHeader: 3,
  aboveContact: 2,
  belowContact: 0.5,
  tradeWord: 1,
  issuerCompany: 2,
  issuerLabel: 3,
  operatorCompany: -2,
  formalIssuer: 0.5,
  belowDate: -1,
  perEarlierCandidate: -0.6,
  withBranch: -0.25,
  onlyBranch: -3.5,
  garbled: -3,
};
const MIN_SCORE = 0.5;
const MIN_CONFIDENT_SCORE = 2.5;

export function removeCompanyForm(name: string): string {
  return name.replace(COMPANY_FORM, "").trim();
}

function endsWithBranch(text: string): boolean {
  return BRANCH_SUFFIX.test(text) && !TRADE_SUFFIX.test(removeSpaces(text));
}

/** Without a space, the branch starts where katakana or Latin letters change to kanji. */
function removeBranch(name: string): string {
  if (!endsWithBranch(name)) return name;
  const match =
    /^(.{2,})\s\S{2,}$/.exec(name) ??
    /^(.*(?:[ァ-ヶーA-Za-z]{3}|薬局|書店|食堂|珈琲))[一-龠]\S+$/.exec(name);
  return match?.[1] ?? name;
}

function cleanName(row: string): string {
  const name = removeCompanyForm(row.replace(PHONE, "").replace(ISSUER_LABEL, ""))
    .replace(/領\s*収\s*[書証]$|^領\s*収\s*[書証]\s/, (title, offset: number, text: string) =>
      offset === 0 || /\s/.test(text.charAt(offset - 1)) ? "" : title,
    )
    .replace(/^[\s*=~★☆◆◇■□●○♪<《【「[-]+|[\s*=~★☆◆◇■□●○♪>》】」\]-]+$|\s\(?印\)?$/g, "")
    .replace(/\((.+店)\)$/, " $1")
    .replace(/\s+/g, " ");
  const isLetterSpaced = /^(?:\S ){2,}\S$/.test(name);
  return isLetterSpaced ? removeSpaces(name) : name;
}

function canBeName(name: string): boolean {
  return (
    countLetters(name) >= 2 &&
    name.length <= MAX_NAME_LENGTH &&
    !isMetadataRow(name) &&
    !isRefundTitle(name) &&
    classifyLabel(name) === null &&
    ![SENTENCE, ADVERTISEMENT, FORM_FIELD].some((pattern) => pattern.test(removeSpaces(name)))
  );
}

export function findStore(
  rows: string[],
  entries: Entry[],
): { value: string; confidence: number } | null {
  // A bare number in the first row is part of a logo or a name.
  const amountRowIndexes = entries
    .filter(
      ({ kind, hasYenSign, rowIndex }) => hasYenSign || (kind !== "unlabeled" && rowIndex > 0),
    )
    .map(({ rowIndex }) => rowIndex);
  const headerRowCount = amountRowIndexes[0] ?? rows.length;

  const isFormal = rows.some((row) => DOCUMENT_TITLE.test(removeSpaces(row)));
  const dateRowIndex = rows.findIndex((row) => DATE.test(row) && TIME.test(row));

  const candidates = rows
    .map((row, index) => ({ row, index, name: cleanName(row) }))
    .filter(({ name, index }) => canBeName(name) && !amountRowIndexes.includes(index))
    .map(({ row, index, name }, earlierCandidateCount) => {
      const value = removeBranch(name);
      const nextRow = rows[index + 1] ?? "";
      const isInHeader = index < headerRowCount;
      const isCompany = removeCompanyForm(row) !== row;
      const isAboveContact =
        PHONE.test(row) || isContactRow(nextRow) || endsWithBranch(cleanName(nextRow));
      const score =
        WEIGHTS.inHeader * Number(isInHeader) +
        WEIGHTS.perEarlierCandidate * (isInHeader ? earlierCandidateCount : 0) +
        WEIGHTS.aboveContact * Number(isAboveContact) +
        WEIGHTS.belowContact * Number(!isInHeader && isContactRow(rows[index - 1] ?? "")) +
        WEIGHTS.tradeWord * Number(TRADE_WORD.test(value)) +
        WEIGHTS.issuerCompany * Number(!isInHeader && isCompany) +
        WEIGHTS.operatorCompany * Number(isInHeader && isCompany && earlierCandidateCount > 0) +
        WEIGHTS.issuerLabel * Number(ISSUER_LABEL.test(row)) +
        WEIGHTS.formalIssuer * Number(!isInHeader && isFormal) +
        WEIGHTS.belowDate * Number(isInHeader && dateRowIndex >= 0 && index > dateRowIndex) +
        WEIGHTS.withBranch * Number(value !== name) +
        WEIGHTS.onlyBranch *
          Number(value === name && endsWithBranch(name) && earlierCandidateCount > 0) +
        WEIGHTS.garbled * Number(GARBLED_TEXT.test(value));
      return { value, score };
    });

  const best = findMaximum(candidates, ({ score }) => score);
  if (best === undefined || best.score < MIN_SCORE) return null;
  return { value: best.value, confidence: best.score >= MIN_CONFIDENT_SCORE ? 1 : 0.55 };
}
