export const entry = {
  title: "かんたん入力",
  backspace: "1桁消す",
  descriptionPlaceholder: "お店や品物（任意）",
  saved: "{{amount}} を記録しました",
  savedOffline: "{{amount}} を記録しました。オンラインになると送信します。",
  errors: {
    entry_queue_full:
      "未送信の入力が{{entryCount}}件あり、これ以上保存できません。オンラインで送信してから、もう一度保存してください。",
    entry_write_failed:
      "端末に保存できませんでした。空き容量を確認して、もう一度保存してください。続く場合はアプリを再起動してください。",
  },
  unsent: {
    title: "未送信の入力",
    pending: "送信待ち",
    rejected: "修正が必要",
    omitted: "未送信の入力{{count}}件を除く",
    editTitle: "未送信の入力を編集",
    signOutWarning: "未送信の入力が{{count}}件あります。ログアウトすると失われます。",
    signOutAnyway: "破棄してログアウト",
  },
};
