export const analysis = {
  view: "表示する内容",
  views: { spending: "支出", assets: "資産" },
  monthlySpending: "月ごとの支出",
  lockedMonth: "プレミアムで表示できます",
  emptyMessage: "支出を記録すると、カテゴリ別のグラフが表示されます。",
  categories: {
    title: "カテゴリ別の支出",
    chart: "カテゴリ別の支出のグラフ。合計{{total}}",
    total: "支出合計",
    refunded: "返金",
  },
  cash: {
    title: "現金",
    withdrawn: "引き出した現金",
    recorded: "記録した現金支出",
    unrecorded: "{{amount}}が未記録です。",
    seeWithdrawals: "引き出しを見る",
    explanation:
      "引き出しは支出に含みません。現金で払った分は、手入力やレシートで記録すると支出になります。",
  },
  assets: {
    since: "{{date}}から",
    hidden: "{{date}}より前はプレミアムで見られます",
    emptyTitle: "まだ残高がありません",
    emptyMessage: "口座を連携するか残高を入力すると、資産の推移を表示します。",
    openAccounts: "口座を見る",
  },
  breakdown: {
    title: "資産の内訳",
    lockedTitle: "資産の内訳はプレミアムで",
    lockedMessage: "銀行や証券など、種類別の推移がわかります。",
  },
};
