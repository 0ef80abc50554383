export const home = {
  assets: {
    title: "総資産",
    debt: "カード・ローン",
    net: "純資産",
    omitted: "残高が不明な{{count}}件の口座は含まれていません",
    syncing: "更新中",
  },
  spending: { title: "今月の支出", income: "収入", balance: "収支" },
  latest: {
    title: "最近の入出金",
    seeAll: "すべて見る",
    empty: "まだ記録がありません",
    emptyMessage: "連携した口座の明細や、入力した支出がここに並びます。",
  },
  firstAccount: {
    title: "最初の口座を連携しましょう",
    message: "銀行やカードを連携すると、残高と明細が自動で家計簿になります。",
    action: "口座を連携する",
  },
  stoppedAccounts: "{{count}}件の口座で自動更新が止まっています",
};
