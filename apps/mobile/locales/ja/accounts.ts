export const accounts = {
  add: "口座を追加",
  syncAll: "すべて更新",
  syncStarted: "更新を開始しました",
  nothingToSync: "いま自動で更新できる口座はありません",
  totals: {
    assets: "総資産",
    debt: "カード・ローン",
    net: "純資産",
    omitted: "残高が不明な{{count}}件の口座を除く",
  },
  unknownBalance: "残高は未取得です",
  unknownBalanceShort: "残高不明",
  pointsRate: "1ポイントを1円として計算しています。",
  syncedAt: "{{time}} 更新",
  uploadedAt: "{{time}} ファイル取込",
  neverSynced: "まだ更新されていません",
  neverUploaded: "ファイルは未取込です",
  syncing: "更新中",
  empty: {
    title: "最初の口座を連携しましょう",
    message: "銀行やカード、電子マネーを連携すると、家計簿が自動でできあがります。",
  },
  missing: { title: "口座が見つかりません", action: "口座の一覧へ" },
  types: {
    bank: "銀行",
    credit_card: "クレジットカード",
    debit_card: "デビットカード",
    emoney: "電子マネー",
    securities: "証券",
    points: "ポイント",
    mobile: "携帯電話",
    other: "その他",
  },
  actions: {
    reenterLogin: "ログイン情報を再入力",
    retry: "対応後に再試行",
    sync: "今すぐ再試行",
    upload: "ファイルで取り込む",
  },
  problems: {
    auth_failed: {
      title: "ログインできませんでした",
      message: "IDかパスワードが違うようです。ロックを防ぐため、再入力まで更新を止めています。",
    },
    institution_down: {
      title: "明細を取得できませんでした",
      message: "金融機関がメンテナンス中の可能性があります。自動で再試行します。",
    },
    one_time_code: {
      title: "ワンタイムパスワードを求められました",
      message:
        "つづりはワンタイムパスワードを扱いません。ログインのたびに必要な場合は、明細ファイルをお使いください。",
    },
    extra_verification: {
      title: "追加の本人確認が必要です",
      message: "金融機関のサイトかアプリで、合言葉の入力やログインの承認を済ませてください。",
    },
    password_expired: {
      title: "パスワードの有効期限が切れています",
      message: "金融機関のサイトでパスワードを変更してから、新しいパスワードを入力してください。",
    },
    notice_to_read: {
      title: "金融機関からのお知らせがあります",
      message: "金融機関のサイトにログインして、お知らせを確認してください。",
    },
    login_locked: {
      title: "ログインがロックされています",
      message: "金融機関でロックを解除してから、ログイン情報を再入力してください。",
    },
    unclear_response: {
      title: "ログインの結果を確認できませんでした",
      message:
        "ロックを防ぐため、更新を止めています。金融機関のサイトにログインできるか確かめてください。",
    },
    too_many_rejections: {
      title: "ログインの失敗が続いています",
      message:
        "ロックを防ぐため、パスワードを送りませんでした。金融機関のサイトで確かめて、24時間後に再入力してください。",
    },
  },
  nextRetry: "{{message}}次回は{{time}}ごろです。",
  errors: {
    sync_too_soon: "更新は5分に1回までです。あと{{retryAfterMinutes}}分で更新できます。",
    link_limit_reached: "無料プランで連携できる口座は{{limit}}件までです。",
    account_read_only: "この口座は無料プランの上限を超えているため、閲覧のみできます。",
    no_stored_login: "この口座にはログイン情報が登録されていません。",
  },
};
