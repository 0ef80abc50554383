export const ledger = {
  title: "家計簿",
  income: "収入",
  spending: "支出",
  net: "収支",
  latest: "最近の入出金",
  seeRows: "明細を見る",
  sources: { synced: "連携口座", manual: "手入力", receipt: "レシート" },
  badges: {
    new: "新着",
    pending: "未確定",
    refund: "返金",
    transfer: "振替",
    duplicate: "重複",
    excluded: "対象外",
    points: "ポイント",
  },
  search: {
    open: "明細を検索",
    placeholder: "店名・メモ・金額",
    scope: "すべての月から探します",
  },
  filters: {
    account: "口座",
    allAccounts: "すべての口座",
    allCategories: "すべてのカテゴリ",
    clear: "絞り込みを解除",
  },
  empty: {
    title: "まだ記録がありません",
    noAccounts: "口座やカードを連携すると、明細が自動で記録されます。",
    noRows: "入出金があると、ここに表示されます。",
    showMonth: "{{month}}を見る",
    noMatchTitle: "該当する明細がありません",
    noSearchMatch: "キーワードを短くするか、カタカナで検索してみてください。",
    noFilterMatch: "月や絞り込みの条件を変えてみてください。",
  },
  history: {
    lockedTitle: "この月はプレミアムで見られます",
    lockedMessage:
      "無料プランで見られるのは過去{{monthCount}}か月分です。それより前の記録も保存されています。",
    partlyHidden: "無料プランでは、{{date}}より前の明細は表示されず、合計にも含まれません。",
  },
  errors: {
    history_locked: "無料プランで見られる期間より前の記録です。プレミアムで見られます。",
    date_in_future: "日付は明日までで入力してください。",
    synced_row_not_deletable:
      "連携した明細は削除できません。「計算の対象外にする」をお使いください。",
  },
};
