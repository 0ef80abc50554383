import { LETTER } from "./patterns";

export type LabelKind =
  /** What the customer was charged, such as 領収金額. It outranks 合計 on a clinic's receipt. */
  | "billed"
  | "total"
  /** The total only when nothing better is printed, such as 金額 or 運賃. */
  | "weakTotal"
  /** What the shop paid back, such as 返金額. */
  | "refundTotal"
  | "subtotal"
  | "taxBase"
  | "includedTax"
  | "tax"
  | "discount"
  /** Cash handed over, which can exceed the total. */
  | "cash"
  | "payment"
  | "change"
  | "ignored";

/** Characters that ML Kit confuses in the most important labels. */
const MISREADINGS: [RegExp, string][] = [
  [/言[十+]/, "計"],
  [/^[合舎含台今令谷][計十言討針訃許汁評什][額]?$|^合$/, "合計"],
  [/^[小少][計十言討針訃許汁評什]/, "小計"],
  [/^お[頂頭予領]か?り/, "お預り"],
  [/^お[的鈎約鉤均]/, "お釣"],
  [/消.税/, "消費税"],
  [/金[領頼頷]$/, "金額"],
  [/[質貫員]上/, "買上"],
];

const PAYMENT_METHOD =
  "クレジット|クレジットカード|カード|デビット|電子マネー|マネー|交通系|IC|QR|コード|バーコード|プリペイド|プリカ|" +
  "商品券|金券|ギフト|ギフト券|食事券|お?買い?物券|図書カード|チケット|" +
  "VISA|JCB|MASTER|AMEX|CREDIT|CARD|SUICA|PASMO|ICOCA|WAON|NANACO|.*EDY|ID|.*PAY|.*ペイ|D払い";

/** The first match applies, so the lookalikes of a total come before it. */
const LABEL_RULES: [LabelKind, RegExp][] = [
  [
    "ignored",
    /残高|残額|点数|数量|累計|チャージ[金額]|(?<!投)入金額|獲得|付与|医療費|診療費[総合]|保険.*[総合][額計]|未収|前回/,
  ],
  ["payment", /ポイント.*(?:利用|使用|支払|充当|値引)(?!可)|(?:利用|使用)ポイント/],
  ["ignored", /ポイント(?:$|[合計対数])/],
  ["change", /^お?(?:釣|つり).?(?:銭|金額|銭額)?$|^お$|^CHANGE$/],
  [
    "cash",
    /^(?:現金)?お?預か?り?(?:現?金|金?額|合?計)?$|^現金(?:お?支払い?|計|売上)?額?$|^投入金?額$|^CASH$/,
  ],
  ["refundTotal", /^(?:現金|ご)?(?:返金|払い?戻し?|返品(?=.))(?:合?計)?金?額?$/],
  ["discount", /値引|割引|値下|^半額$|クーポン|[円割]引き?$|^(?:引き?|OFF|DISCOUNT)$/],
  ["subtotal", /^小計|^(?:商品|税抜き?|本体)(?:代金|[金価][額格]|合?計)+額?$|^合計税抜|^SUBTOTAL$/],
  [
    "taxBase",
    /対.?象(?:金?額|計|商品|合計)?(?:税[込抜])?$|^非?課税(?:合?計|額|分)?$|^(?:軽減|標準)?税率(?:合?計)?$/,
  ],
  ["includedTax", /^(?:内|うち).*税/],
  ["tax", /^(?!.*(?:合計|金額).*税込).*(?:消費税|外税|税額|税合?計)|^税金?等?$|^TAX$/],
  ["billed", /^(?:今回|合計)?[ご御]?(?:領収|請求)(?:合?計|金|金?額)+(?:税込み?)?$|^ご請求$/],
  [
    "total",
    /^(?:税込み?)?(?:総?合計|総計|総額|現計|[お御]?会計|お?(?:買い?上げ?|支払い?|売上)(?:合?計|[金総]?額)|(?:運賃|料金|ご?利用)+(?:金?額)?合?計)(?:合計|金?額)*(?:(?:消費)?税込み?)?$|^(?:GRAND)?TOTAL$|^合計TOTAL$|^税込み?(?:金額|計)$/,
  ],
  [
    "payment",
    new RegExp(
      `^(?:お?支払い?(?:方法)?)?(?:${PAYMENT_METHOD})+(?:お?支払い?|払い?|決済|ご?利用|売上|一括|計)*(?:金?額)?$|.(?:支払い?|決済)額?$|^決済`,
    ),
  ],
  [
    "weakTotal",
    /^(?:計|一?金|金額|税込|お?支払い?|お買い?上げ?|(?:ご?利用|取引)金?額|(?:駐車|通行|ご?利用|乗車|宿泊)?料金|(?:メーター)?運賃(?:料金)?)$|負担[金額]+$/,
  ],
];

/** Returns null for any other text, such as the name of an item. */
export function classifyLabel(text: string): LabelKind | null {
  const withoutCounts = text.replace(/\d+ ?[点個名品]/g, "");
  const letters = (withoutCounts.match(LETTER) ?? []).join("").toUpperCase();
  const label = MISREADINGS.reduce(
    (result, [pattern, word]) => result.replace(pattern, word),
    letters,
  );
  const kind = LABEL_RULES.find(([, pattern]) => pattern.test(label))?.[0] ?? null;
  // `10%計` and `8%合計` are the amounts at one tax rate.
  const isPerRate = /^\W*(?:8|10) ?%/.test(text) && (kind === "total" || kind === "weakTotal");
  return isPerRate ? "taxBase" : kind;
}
