export const accountDetail = {
  title: "口座",
  sync: "今すぐ更新",
  subAccounts: "内訳",
  balanceDate: "{{date}}時点",
  history: {
    title: "残高の推移",
    tooShort: "残高の記録が2日分たまると、グラフを表示します。",
    hidden: "無料プランでは、直近12か月分を表示します。",
  },
  manage: "口座の管理",
  login: {
    title: "ログイン情報",
    footnote: "IDとパスワードは暗号化して保管しており、表示することはできません。",
    addHint: "明細を引き継いで、自動更新に切り替えます。",
  },
  rename: {
    title: "名前を変更",
    label: "口座の名前",
    invalid: "1〜{{maxLength}}文字で入力してください。",
    done: "名前を変更しました",
  },
  removeLogin: {
    action: "ログイン情報を削除（明細は残す）",
    title: "ログイン情報を削除しますか？",
    message:
      "保存しているIDとパスワードをすぐに消去し、自動更新を止めます。これまでの明細は残り、ファイルの取込も使えます。",
    confirm: "ログイン情報を削除",
    done: "ログイン情報を削除しました",
  },
  delete: {
    action: "この口座を削除",
    title: "「{{name}}」を削除しますか？",
    message:
      "この口座の明細、残高の記録、保存しているログイン情報をつづりから削除します。元には戻せません。金融機関の口座には影響しません。",
    confirm: "口座と明細を削除",
    done: "口座を削除しました",
  },
  loginUses: {
    title: "ログイン情報の利用履歴",
    intro:
      "つづりが「{{name}}」のログイン情報を使った記録です。金融機関から届くログイン通知と照らし合わせられます。",
    empty: "まだ使われていません",
    triggers: {
      link: "初回の連携",
      new_credentials: "ログイン情報の入力",
      manual: "手動更新",
      schedule: "定期更新",
      retry: "再試行",
    },
    outcomes: {
      syncing: "実行中",
      ok: "成功",
      auth_failed: "ログイン失敗",
      institution_down: "取得失敗",
      needs_action: "要対応",
      interrupted: "中断",
    },
  },
};
