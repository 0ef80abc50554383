export const notices = {
  title: "お知らせ",
  unreadLabel: "お知らせ、未読{{count}}件",
  unread: "未読",
  settings: "通知の設定",
  stopped: {
    title: "{{accountName}}の更新が止まりました",
    open: "再開するまで、新しい入出金を確認できません",
    resolved: "更新を再開しました",
  },
  empty: {
    title: "お知らせはありません",
    message: "通知した入出金や、更新が止まった口座がここに並びます。",
    action: "通知を設定する",
  },
};
