export const home = {
  spendingTitle: "今月の支出",
  stoppedAccounts: "{{count}}件の口座で自動更新が停止中です",
};
