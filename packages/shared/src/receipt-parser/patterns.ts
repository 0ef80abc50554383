/** Text on a receipt that is neither a shop's name, an item nor money. */

export const LETTER = /[A-Za-zぁ-んァ-ヶー一-龠]/g;
export const TIME = /(?<!\d)[0-2]?\d ?(?:[:;] ?[0-5]\d(?::\d\d)?|時 ?[0-5]?\d ?分)/;
export const DATE = /\d+ ?[年/.-] ?\d{1,2} ?[月/.-] ?\d{1,2}(?![\d,])日?|\d ?月.{0,2}\d ?日/;
export const PHONE =
  /(?:TEL|FAX|電話|☎)(?:番号)?\W*[\dO][\d\s()-]{7,}|(?<![\d,])\(?0\d{1,4}[-()] ?\d{1,4}[-)]\d{3,4}/i;
const ADDRESS =
  /〒|^(?:東京都|北海道|京都府|大阪府|.{2,3}県).*[市区町村郡]|[市区町村郡].*\d+(?:-\d|丁目|番地?)|.[市区].+町 ?\d+$|\d(?:F|階)$|ビル$|[ァ-ヶ一-龠]\d+-\d+$/;
const REGISTRATION_NUMBER = /登録番号|事業者番号|T ?\d[\d-]{12}/;

/** Matches text without spaces. */
export const DOCUMENT_TITLE =
  /領.?収.?[証書]|^\W?領収\W?$|レシート|納品書|明細|計算書|請求書|精算書|売上票|利用票|証明書|伝票|控え?\W?$|^\W*receipt\W*$/i;
const ADDRESSEE = /(?:様|さま|殿|御中)$/;

/** Labels of numbers that are not money. Matches text without spaces. */
const IDENTIFIER_LABEL =
  /番号|(?<![a-z])(?:No|ID)(?![a-z])|#|^(?:レジ|テーブル|卓|席|責|担当?|係員?|人数|客数|端末|取引|車番|車両|号車|無線|車室|店番|会員|POS)(?![ぁ-んァ-ヶー袋上々])|(?:店|店舗|商品|会社)コード|^(?:担当|責任者|乗務員|営業時間|定休)/i;

export const removeSpaces = (text: string) => text.replace(/\s/g, "");
export const countLetters = (text: string) => text.match(LETTER)?.length ?? 0;

export function isContactRow(text: string): boolean {
  return [PHONE, ADDRESS, REGISTRATION_NUMBER].some((pattern) => pattern.test(text));
}

export function isMetadataRow(text: string): boolean {
  return (
    isContactRow(text) ||
    [DATE, TIME].some((pattern) => pattern.test(text)) ||
    [DOCUMENT_TITLE, ADDRESSEE, IDENTIFIER_LABEL].some((pattern) =>
      pattern.test(removeSpaces(text)),
    )
  );
}

/** Replaces letters that were read in place of digits: `1,OOO` and `2O26/l2/05`. */
export function replaceMisreadDigits(text: string): string {
  return text.replace(
    /(?<![A-XZa-z])[\dOoIl|ロ〇](?:[,. ]{0,2}[\dOoIl|ロ〇])*(?![A-Za-zァ-ヶー])/g,
    (run, offset: number) => {
      const isInsideWord = /^ロ/.test(run) && /[ァ-ヶー]/.test(text.charAt(offset - 1));
      if (isInsideWord || !/\d/.test(run)) return run;
      return run.replace(/[Ooロ〇]/g, "0").replace(/[Il|]/g, "1");
    },
  );
}
