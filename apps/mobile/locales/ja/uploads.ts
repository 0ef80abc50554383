import type { StatementErrorCode } from "@tsuzuri/shared";

export const uploads = {
  title: "明細ファイルを取り込む",
  chooseFile: "ファイルを選ぶ",
  chooseAnotherFile: "別のファイルを選ぶ",
  subAccount: "対象の口座",
  switchToFiles: "今後ファイルだけで管理する場合は、削除すると警告が消えます。",
  steps: {
    download: "金融機関のサイトやアプリで、入出金明細・利用明細をダウンロードします。",
    choose: "そのファイルをつづりで選びます。CSV・OFX・HTML形式、{{megabytes}}MBまで。",
    repeat: "期間が重なっても、同じ明細が二重に登録されることはありません。",
  },
  result: {
    title: "取り込みました",
    nothingNewTitle: "新しい明細はありませんでした",
    period: "期間",
    added: "追加",
    updated: "更新",
    unchanged: "登録済み",
    balance: "明細の残高",
    hiddenRows: "{{date}}より前の明細も保存しましたが、無料プランでは表示されません。",
    rowCount: "{{total}}件",
  },
  period: "{{from}}〜{{to}}",
  noRows: "明細なし",
  omissions: {
    foreign_currency: "外貨の明細{{count}}件は取り込んでいません。",
    not_completed: "成立しなかった取引{{count}}件は取り込んでいません。",
  },
  balance: {
    title: "残高を入力",
    prompt: "このファイルには残高がありません。今日の残高を入力すると、資産の合計に含まれます。",
    kind: "残高の種類",
    asset: "資産",
    debt: "負債・未払い",
    assetLabel: "今日の残高（円）",
    debtLabel: "今日の未払い額（円）",
    invalid: "金額を12桁までの整数で入力してください。",
    save: "残高を保存",
    saved: "残高を保存しました",
  },
  history: { title: "これまでの取込", summary: "{{time}}・{{total}}件追加" },
  undo: {
    action: "取り消す",
    label: "{{period}}の取込を取り消す",
    title: "この取込を取り消しますか？",
    message: "このファイルで追加した明細と残高を削除します。その明細のメモや編集も失われます。",
    confirm: "取込を取り消す",
    done: "取込を取り消しました",
  },
  failure: {
    title: "「{{fileName}}」を取り込めませんでした",
    atLine: "{{lineNumber}}行目：{{cause}}",
    unchanged: "{{cause}}家計簿は変更していません。",
  },
  errors: {
    statement_empty: "ファイルが空です。もう一度ダウンロードしてください。",
    statement_too_large: "ファイルが20MBを超えています。期間を分けてダウンロードしてください。",
    statement_too_many_rows: "明細が20万行を超えています。期間を分けてダウンロードしてください。",
    statement_unsupported_format:
      "PDF・Excel・画像は読み取れません。CSVかOFX形式でダウンロードしてください。",
    statement_malformed:
      "ファイルが途中で切れているか、列がずれています。もう一度ダウンロードしてください。",
    statement_unknown_layout:
      "日付と金額の列が見つかりません。見出し行のある明細ファイルか確認してください。",
    statement_invalid_date: "日付を読み取れません。",
    statement_ambiguous_date:
      "日付の月と日の順序を判断できません。2027/01/31のように年から書いてください。",
    statement_invalid_amount: "金額を円単位の整数として読み取れません。",
    statement_unknown_direction: "入金か出金かを判断できません。入金と出金の列を分けてください。",
    statement_balance_mismatch:
      "金額と残高が合いません。行を削除・編集していないファイルをお使いください。",
    statement_foreign_currency: "外貨の明細です。取り込めるのは円の明細だけです。",
    statement_multiple_accounts:
      "複数の口座の明細が入っています。口座ごとにダウンロードしてください。",
  } satisfies Record<StatementErrorCode, string>,
};
