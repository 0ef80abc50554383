export const dataExport = {
  title: "データの書き出し",
  ledger: {
    title: "入出金の明細",
    description: "Excelなどの表計算ソフトで開けるCSVファイルを作ります。",
    period: "期間",
    allTime: "すべての期間",
    since: "{{date}}以降すべて",
    action: "CSVを書き出す",
  },
  backup: {
    title: "バックアップ",
    description: "全期間の明細を、編集前の日付・内容・金額とあわせてCSVファイルに保存します。",
    action: "バックアップを保存",
    unlock: "プレミアムで利用する",
  },
  privacyNote:
    "ファイルは暗号化されません。保存先や送り先にご注意ください。ログイン情報は含まれません。",
  errors: { backup_locked: "バックアップの保存はプレミアムの機能です。" },
};
