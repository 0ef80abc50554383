export const settings = {
  title: "設定",
  account: "アカウント",
  about: "このアプリについて",
  version: "バージョン",
  signOut: {
    action: "ログアウト",
    title: "ログアウトしますか？",
    message:
      "この端末に保存されたデータを消去します。家計簿は、次にログインしたときにそのまま使えます。",
  },
};
