export const premium = {
  plans: { free: "無料プラン", premium: "プレミアム" },
  stores: { app_store: "App Store", play: "Google Play" },
  seePremium: "プレミアムを見る",
  benefits: {
    push: {
      title: "入出金をプッシュ通知",
      description: "口座を約6時間ごとに確認し、新しい入金・出金があればお知らせします。",
    },
    mail: {
      title: "大きな入出金をメールで",
      description: "設定した金額以上の入出金を、確認済みのアドレスにお知らせします。",
    },
    history: {
      title: "すべての履歴を表示",
      description:
        "保存されている記録をすべて見られます。無料プランは過去{{monthCount}}か月分です。",
    },
    links: {
      title: "口座の連携が無制限",
      description: "銀行もカードも、いくつでも連携できます。無料プランは{{linkLimit}}件までです。",
    },
    groups: {
      title: "グループが無制限",
      description:
        "家計用・個人用など、口座を自由に分けられます。無料プランは{{groupLimit}}件までです。",
    },
    assets: {
      title: "資産の内訳グラフ",
      description: "預金・証券などの種類別に推移がわかります。無料プランは合計のみです。",
    },
    support: {
      title: "優先サポートとバックアップ",
      description: "お問い合わせに優先して対応します。全期間の記録もダウンロードできます。",
    },
  },
  paywall: {
    title: "つづりプレミアム",
    otherBenefits: "ほかにもできること",
    freeUse: "家計簿、予算、毎日のリマインダーは、無料プランのままでも使えます。",
    price: "月額 {{price}}",
    priceUnavailable: "ストアから価格を取得できませんでした。",
    renewalSummary: "自動更新・いつでも解約できます",
    subscribe: "プレミアムに登録する",
    restore: "購入を復元する",
    alreadyPremium: "プレミアムをご利用中です。",
    renewalTitle: "お支払いと更新について",
    renewalTerms:
      "料金は{{storeName}}のアカウントに請求され、1か月ごとに自動で更新されます。更新を止めるには、期間が終わる24時間前までに{{storeName}}で解約してください。解約後も期間の終わりまで使えます。アプリやアカウントを削除しても解約にはなりません。",
    success: { purchase: "プレミアムに登録しました", restore: "プレミアムを復元しました" },
    failures: {
      canceled: "購入をキャンセルしました。料金はかかりません。",
      pending: "承認またはお支払いを待っています。完了すると、自動でプレミアムになります。",
      refused:
        "{{storeName}}で購入できませんでした。料金はかかりません。お支払い方法をご確認ください。",
      unavailable: "{{storeName}}に接続できませんでした。しばらくしてからお試しください。",
      noSubscription: "この{{storeName}}のアカウントに、有効な登録はありません。",
      unconfirmed:
        "購入をまだ確認できていません。しばらくしてから「購入を復元する」を押してください。二重に請求されることはありません。",
    },
  },
  alerting: {
    title: "通知を受け取れる口座",
    noneTitle: "通知を受け取れる口座がまだありません",
    noneMessage:
      "通知が届くのは、ログインで連携して自動更新している口座だけです。明細ファイルや手入力は対象外です。",
    stoppedTitle: "ログインの問題を解決すると通知が届く口座",
  },
  grace: {
    title: "お支払いを確認できませんでした",
    message:
      "プレミアムは{{time}}まで使えます。続けるには、{{storeName}}でお支払い方法を更新してください。",
    action: "お支払い方法を更新",
  },
  settings: {
    title: "ご利用プラン",
    statuses: {
      free: "料金はかかりません",
      active: "{{date}}に自動更新",
      ending: "{{date}}まで有効（自動更新なし）",
      grace: "{{date}}まで有効",
      expired: "プレミアムの期間が終了しました",
      revoked: "プレミアムは返金または取り消しにより終了しました",
    },
    subscribeOrRestore: "登録・購入の復元",
    manage: "登録を管理",
    manageHere: "{{storeName}}で解約・お支払い方法の変更",
    manageElsewhere: "購入した端末の{{storeName}}から管理できます",
  },
  activeAccounts: {
    title: "更新する口座を選ぶ",
    prompt: "{{count}}件の口座が閲覧のみです。更新を続ける{{limit}}件を選べます",
    explanation:
      "無料プランで更新できる口座は{{limit}}件です。選ばなかった口座は更新が止まり、閲覧のみになります。記録は消えず、いつでも選び直せます。",
    selection: "{{selectedCount}} / {{limit}}件を選択中",
    keepAll: "プレミアムですべて更新する",
    saved: "更新する口座を保存しました",
  },
  errors: {
    purchase_not_found: "ストアでプレミアムの購入を確認できませんでした。",
    purchase_not_owned:
      "この購入は、別のつづりアカウントで使われています。そのアカウントでログインしてください。",
    purchase_pending: "お支払いを待っています。完了すると、自動でプレミアムになります。",
  },
};
