/** The habits from which a demo household's statements are generated. Outflows are negative. */
import type { DemoAccount } from "./household";

type Schedule = { dayOfMonth: number; months?: number[] } | { timesPerMonth: number };

export type MovementPattern = Schedule & {
  /** One is chosen for each movement. */
  descriptions: [string, ...string[]];
  /** A fixed amount, or an inclusive range. */
  amount: number | [number, number];
  /** Amounts are multiples of this. */
  step?: number;
};

// prettier-ignore
export const MOVEMENT_PATTERNS: Record<DemoAccount["name"], MovementPattern[]> = {
  bank: [
    { dayOfMonth: 25, amount: [368_000, 389_000], descriptions: ["給与　カ）アオバセイサクシヨ"] },
    { dayOfMonth: 10, months: [6, 12], amount: [480_000, 560_000], descriptions: ["賞与　カ）アオバセイサクシヨ"] },
    { dayOfMonth: 5, amount: [62_000, 78_000], descriptions: ["給与　ユ）ヒダマリシヨテン"] },
    { dayOfMonth: 20, months: [2, 8], amount: [820, 1_400], descriptions: ["利息"] },
    { dayOfMonth: 27, amount: -98_000, descriptions: ["ＳＭＢＣ（ヤチン"] },
    { dayOfMonth: 4, months: [1, 2, 3, 8, 9], amount: [-14_800, -11_200], descriptions: ["トウキヨウデンリヨク"] },
    { dayOfMonth: 4, months: [4, 5, 6, 7, 10, 11, 12], amount: [-9_400, -6_800], descriptions: ["トウキヨウデンリヨク"] },
    { dayOfMonth: 12, amount: [-6_900, -3_600], descriptions: ["トウキヨウガス"] },
    { dayOfMonth: 18, months: [1, 3, 5, 7, 9, 11], amount: [-7_800, -6_200], descriptions: ["水道　ヨコハマシスイドウキヨク"] },
    { dayOfMonth: 27, amount: -8_640, descriptions: ["ニツポンセイメイホケン"] },
    { dayOfMonth: 26, months: [2, 4, 6, 8, 10, 12], amount: -2_200, descriptions: ["ＮＨＫ　ホウソウジユシンリヨウ"] },
    { dayOfMonth: 28, months: [5], amount: -30_500, descriptions: ["PE カナガワケン　ジドウシヤゼイ"] },
    { dayOfMonth: 2, amount: -20_000, descriptions: ["カ－ド　セブンギンコウ"] },
    { dayOfMonth: 2, amount: -110, descriptions: ["ＡＴＭ手数料"] },
  ],
  "rakuten-card": [
    { timesPerMonth: 11, amount: [-5_800, -1_400], descriptions: ["イオン　横浜新吉田店", "ｵ-ｹ- ｺｳﾎｸﾃﾝ", "ライフ　大倉山店", "まいばすけっと", "業務スーパー　綱島店"] },
    { timesPerMonth: 3, amount: [-3_900, -680], descriptions: ["マツモトキヨシ", "ｳｴﾙｼｱ ﾖｺﾊﾏﾋﾖｼﾃﾝ"] },
    { timesPerMonth: 1.5, amount: [-1_100, -220], step: 110, descriptions: ["ダイソー　日吉店"] },
    { timesPerMonth: 2, amount: [-7_900, -980], step: 10, descriptions: ["ＡＭＡＺＯＮ．ＣＯ．ＪＰ", "楽天市場"] },
    { timesPerMonth: 1.2, amount: [-6_400, -3_900], descriptions: ["ＥＮＥＯＳ－ＳＳ"] },
    { timesPerMonth: 0.4, amount: [-12_800, -1_990], step: 10, descriptions: ["ニトリ　新横浜店"] },
    { dayOfMonth: 11, amount: [-6_560, -4_360], descriptions: ["楽天モバイル通信料"] },
  ],
  "smbc-card": [
    { timesPerMonth: 4, amount: [-4_800, -1_600], step: 10, descriptions: ["サイゼリヤ　綱島店", "スシロー　港北店", "丸亀製麺", "大戸屋　横浜店", "ｷﾞﾖｳｻﾞﾉｵｳｼﾖｳ"] },
    { timesPerMonth: 4, amount: [-1_380, -460], step: 10, descriptions: ["スターバックス　コーヒー", "ドトールコーヒー／ｉＤ", "コメダ珈琲店"] },
    { timesPerMonth: 1.1, amount: [-9_980, -1_990], step: 10, descriptions: ["ユニクロ／ｉＤ", "ＡＢＣマート", "ＺＯＺＯＴＯＷＮ"] },
    { timesPerMonth: 0.8, amount: -5_500, descriptions: ["ヘアサロン　コトリ"] },
    { timesPerMonth: 0.9, amount: [-3_400, -1_150], step: 10, descriptions: ["つなしま内科クリニック", "さくら歯科医院"] },
    { timesPerMonth: 0.7, amount: -4_000, descriptions: ["ＴＯＨＯシネマズ"] },
    { timesPerMonth: 1, amount: [-3_300, -770], step: 110, descriptions: ["有隣堂　横浜西口店"] },
    { timesPerMonth: 0.8, amount: [-2_950, -640], step: 10, descriptions: ["ＥＴＣ　ヨコハマアオバ"] },
    { dayOfMonth: 14, months: [5, 8, 11], amount: [-68_000, -38_000], step: 100, descriptions: ["じゃらんｎｅｔ"] },
    { dayOfMonth: 3, amount: -1_590, descriptions: ["ＮＥＴＦＬＩＸ．ＣＯＭ"] },
    { dayOfMonth: 15, amount: -5_200, descriptions: ["ＮＵＲＯ光　ご利用料金"] },
    { dayOfMonth: 20, amount: -3_278, descriptions: ["ｃｈｏｃｏＺＡＰ"] },
  ],
  suica: [
    { timesPerMonth: 12, amount: [-620, -180], step: 10, descriptions: ["入 綱島 出 横浜", "入 横浜 出 綱島", "入 綱島 出 渋谷"] },
    { timesPerMonth: 8, amount: [-780, -130], descriptions: ["セブン－イレブン", "ファミリーマート", "ローソン", "ＮｅｗＤａｙｓ"] },
  ],
  securities: [
    { dayOfMonth: 22, months: [3, 6, 9, 12], amount: [2_400, 5_200], descriptions: ["株式配当金"] },
  ],
  points: [
    { dayOfMonth: 15, amount: [560, 880], descriptions: ["楽天カード利用ポイント　獲得"] },
    { timesPerMonth: 0.6, amount: [-900, -200], step: 100, descriptions: ["楽天市場でポイント利用"] },
  ],
};
