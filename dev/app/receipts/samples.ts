import { shiftDate } from "@tsuzuri/shared";

export interface SampleReceipt {
  title: string;
  /** A row is centred, or has a label and an amount separated by `|`. */
  rows: string[];
  /** What the recogniser returns in place of a printed text. An empty string omits the line. */
  misreadings?: Record<string, string>;
  isFaded?: boolean;
}

function formatPrintedDate(date: string): string {
  return date.replace(/(\d+)-(\d+)-(\d+)/, "$1年$2月$3日");
}

// prettier-ignore
export function listSampleReceipts(today: string): SampleReceipt[] {
  const formatDay = (dayOffset: number) => formatPrintedDate(shiftDate(today, dayOffset));
  return [
    {
      title: "Supermarket, ¥3,480",
      rows: ["スーパーこもれび", "青葉台店", "TEL 045-000-0141", `${formatDay(0)} 10:42`, "領収証", "新潟米 2kg|1,880※", "豚こま切れ|598※", "牛乳 1L|248※", "食器用洗剤|488", "小計|¥3,214", "外税 8%|¥218", "外税10%|¥48", "合計|¥3,480", "お預り|¥5,000", "お釣り|¥1,520"],
      misreadings: { "¥3,480": "43,480", "¥5,000": "¥5, OOO" },
    },
    {
      title: "Chemist, paid partly in points",
      rows: ["ドラッグあさぎ", "港北店", `${formatDay(-1)} 18:05`, "ハンドソープ|¥398", "ティッシュ 5箱", "@358 x 2|¥716", "値引|-50", "歯ブラシ|¥198", "合計|¥1,262", "(内消費税等|¥114)", "ポイント利用|¥200", "電子マネー|¥1,062", "残高|¥8,431", `クーポン有効期限 ${formatDay(14)}`],
    },
    {
      title: "Taxi, issuer at the bottom",
      rows: ["領収書", `${formatDay(-2)} 22:31`, "車番 0412", "運賃|¥2,300", "迎車料金|¥400", "合計|¥2,700", "ご乗車ありがとうございました", "つばめ野タクシー株式会社", "TEL 045-000-0177"],
    },
    {
      title: "Faded, needs review",
      rows: ["喫茶ひだまり坂", `${formatDay(0)} 09:25`, "ブレンドコーヒー|¥550", "チーズケーキ|¥680", "合計|¥1,230", "お預り|¥1,500", "お釣り|¥270"],
      misreadings: { 喫茶ひだまり坂: "喫茶ひたまり坂", 合計: "", "¥1,230": "" },
      isFaded: true,
    },
    {
      title: "Torn before the total",
      rows: ["スーパーななくさ", "緑町店", `${formatDay(0)} 11:37`, "キャベツ|※198", "鶏もも肉|※612", "ヨーグルト|※168"],
    },
    {
      title: "Refund slip",
      rows: ["ドラッグあさぎ", "港北店", `${formatDay(0)} 12:10`, "【返品】", "ドライヤー|-¥2,980", "合計|-¥2,980", "ご返金額|¥2,980"],
    },
  ];
}
