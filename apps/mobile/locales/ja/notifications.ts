export const notifications = {
  title: "通知",
  testSent: "テストを送りました。まもなく届きます",
  channels: {
    transactions: "入出金",
    accountStatus: "口座の更新状況",
    reminder: "入力リマインダー",
  },
  example: {
    label: "表示例",
    accountName: "生活費の口座",
    merchant: "駅前スーパー",
    categoryName: "食費",
  },
  denied: {
    title: "この端末で通知がオフになっています",
    message:
      "プッシュ通知やリマインダーを受け取るには、端末の設定でつづりの通知を許可してください。",
    action: "端末の設定を開く",
  },
  request: {
    message: "通知を受け取るには、端末での許可が必要です。",
    action: "通知を許可する",
  },
  lapse: {
    expired: "プレミアムが終了し、入出金の通知は停止中です",
    revoked: "プレミアムが取り消されたため、入出金の通知は停止中です",
    message: "再登録すると、今までの設定のまま再開します。",
  },
  push: {
    section: "プッシュ通知",
    title: "新しい入出金",
    subtitle: "入出金のたびにお知らせします",
    footnote:
      "口座を確認するのは、6時間ごとと手動更新のときです。支払いの直後に届くとは限りません。",
    unlock: "プッシュ通知を使う",
    sendTest: "テスト通知を送る",
  },
  details: {
    title: "金額とお店を表示",
    subtitle: "AppleやGoogleを経由し、ロック画面にも表示されます",
  },
  accounts: {
    title: "通知する口座",
    count: "{{totalCount}}件中{{enabledCount}}件",
    none: "ログインで連携した口座がありません。ファイルの取り込みは通知されません。",
    footnote: "オフにした口座でも、大きな入出金のメールと、更新が止まったときの通知は届きます。",
  },
  quietHours: {
    title: "おやすみ時間",
    subtitle: "通知は終了後に届きます（日本時間）",
    start: "開始",
    end: "終了",
  },
  mail: {
    section: "メール",
    title: "大きな入出金",
    subtitle: "決めた金額以上の入出金をお知らせします",
    footnote: "メールは確認済みのアドレスにだけ送ります。",
    recipient: "確認済みのアドレス（{{email}}）に送ります。",
    unconfirmed: "{{email}} の確認が済むまで、メールは届きません。",
    confirm: "アドレスを確認する",
    unlock: "メール通知を使う",
    sendTest: "テストメールを送る",
  },
  threshold: {
    title: "お知らせする金額",
    value: "{{amount}}以上",
    label: "金額（円）",
    hint: "1件の入金または出金がこの金額以上のとき、メールを送ります。",
    invalid: "¥1から{{maximum}}までの金額を入力してください",
  },
  reminder: {
    section: "リマインダー",
    title: "毎日の入力リマインダー",
    subtitle: "現金の支出のつけ忘れを防ぎます",
    time: "時刻",
    footnote: "どのプランでも無料です。手入力やレシートで記録した日は通知しません。",
    notificationTitle: "今日の支出を記録しましょう",
    notificationBody: "現金で支払ったものはありませんか？",
  },
  errors: {
    alerts_locked: "この通知にはプレミアムが必要です。",
    no_device: "通知を受け取れる端末がありません。通知を許可してから、もう一度お試しください。",
    email_unconfirmed: "先にメールアドレスを確認してください。",
    quiet_hours_empty: "開始と終了には別の時刻を選んでください。",
  },
};
