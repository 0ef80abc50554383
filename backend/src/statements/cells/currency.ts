import { foldWording, isBlank } from "./wording";

const YEN = /^(jpy|yen|japaneseyen|日本円|円貨?|[¥\\]|392|[()/.])+$/;
const FOREIGN_CODE =
  /(?<![a-z])(usd|eur|gbp|aud|nzd|cad|chf|hkd|sgd|cny|cnh|rmb|krw|twd|thb|zar|brl|mxn|sek|nok|inr|idr|vnd|myr|pln|dkk|aed|rub)(?![a-z])/i;
const FOREIGN_NAME =
  /[$€£₩฿]|人民元|(?<![ァ-ー])(アメリカ|カナダ|オーストラリア|ニュージーランド|シンガポール|イギリス|スイス|タイ|メキシコ|トルコ|ブラジル)?(ドル|ユーロ|ポンド|フラン|ウォン|バーツ|ペソ|リラ|レアル|南ア(フリカ)?・?ランド)(?![ァ-ー])/;

/** Tests the value of a currency column. A blank value means yen. */
export function isYen(currency: string): boolean {
  return isBlank(currency) || YEN.test(foldWording(currency));
}

export function mentionsForeignCurrency(text: string): boolean {
  const normalizedText = text.normalize("NFKC");
  return FOREIGN_CODE.test(normalizedText) || FOREIGN_NAME.test(normalizedText);
}
