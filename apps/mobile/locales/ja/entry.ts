export const entry = {
  title: "かんたん入力",
  backspace: "1桁消す",
  descriptionPlaceholder: "お店や品物（任意）",
  saved: "{{amount}} を記録しました",
  savedOffline: "{{amount}} を記録しました。オンラインになると送信します。",
  unsent: {
    title: "未送信の入力",
    pending: "送信待ち",
    rejected: "修正が必要",
    editTitle: "未送信の入力を編集",
    signOutWarning: "未送信の入力が{{count}}件あります。ログアウトすると失われます。",
    signOutAnyway: "破棄してログアウト",
  },
};
