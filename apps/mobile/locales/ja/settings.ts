export const settings = {
  title: "設定",
  general: "一般",
  language: "言語",
  deviceLanguage: "端末の設定に合わせる",
  data: "データ",
  about: "このアプリについて",
  version: "バージョン",
  signOut: {
    action: "ログアウト",
    title: "ログアウトしますか？",
    message:
      "この端末に保存されたデータを消去します。家計簿は、次にログインしたときにそのまま使えます。",
  },
};
