export const security = {
  title: "ログインとセキュリティ",
  confirmEmail: {
    title: "メールアドレスの確認",
    prompt: "メールアドレスを確認してください",
    badge: "未確認",
    benefit:
      "確認すると、ログインが確認コードで保護され、パスワードの再設定やメール通知を使えるようになります。",
    wrongAddress: "別のアドレスに変更する",
    confirmed: "メールアドレスを確認しました",
  },
  email: {
    title: "メールアドレスの変更",
    instruction:
      "現在のアドレスは {{email}} です。新しいアドレスに届くコードを入力すると、変更が完了します。",
    newAddress: "新しいメールアドレス",
    changed: "メールアドレスを変更しました",
  },
  password: {
    title: "パスワードの変更",
    instruction: "パスワードを変更すると、ほかの端末ではもう一度ログインが必要になります。",
    current: "現在のパスワード",
    changed: "パスワードを変更しました",
  },
  devices: {
    title: "ログイン中の端末",
    current: "この端末",
    unnamed: "不明な端末",
    lastUsed: "最終利用 {{date}}",
    signOutOne: "{{name}}をログアウト",
    signOutOthers: "ほかの端末をすべてログアウト",
    signedOut: "ログアウトしました",
    advice: "心当たりのない端末があるときは、ログアウトさせたうえでパスワードを変更してください。",
  },
  deletion: {
    title: "アカウントの削除",
    billingTitle: "ストアの請求は止まりません",
    billingMessage:
      "プレミアムをご利用中の場合は、先にApp StoreまたはGoogle Playで解約してください。解約するまで請求が続きます。",
    scopeTitle: "削除されるもの",
    scopeNote: "削除したデータは元に戻せません。金融機関の口座そのものには影響しません。",
    logins: "連携口座とログイン情報",
    ledger: "入出金・残高・予算の記録",
    profile: "プロフィールと設定",
    passwordHint: "ご本人確認のため、つづりのパスワードを入力してください。",
    submit: "完全に削除する",
    deleted: "アカウントを削除しました",
  },
};
