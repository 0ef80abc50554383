export const dataSharing = {
  title: "データ提供",
  on: "提供中",
  off: "停止中",
  activeTitle: "{{partnerBankName}}に提供するのは以下の情報だけです",
  activeMessage:
    "ご案内を選ぶために使われます。メールアドレス、ログイン情報、残高、個々の明細は提供しません。",
  profile: "プロフィール",
  editProfile: "変更",
  pseudonymousId: "ランダムなID",
  incomeBand: "年収帯",
  totals: "カテゴリ別の月間支出",
  totalsNote: "先月までの{{monthCount}}か月分です。ご自身で作成したカテゴリは含みません。",
  noTotals: "この月に提供する支出はありません",
  inactiveTitle: "データは提供していません",
  inactiveMessage:
    "{{partnerBankName}}はあなたの情報を取得できません。ご案内は全員向けのものだけを表示します。",
  withdraw: {
    action: "同意を撤回する",
    title: "データ提供を停止しますか？",
    message:
      "すべての機能を引き続き使えます。ご案内は全員向けのものだけになります。{{partnerBankName}}がすでに取得した情報は消去されません。",
    confirm: "提供を停止する",
    done: "データ提供を停止しました",
  },
  grant: {
    action: "提供を再開する",
    title: "{{partnerBankName}}へのデータ提供に同意しますか？",
    message:
      "ご案内を選ぶため、ランダムなID、年代・地域・年収帯と、標準カテゴリ別の月間支出を提供します。同意はいつでも撤回できます。",
    confirm: "同意する",
    done: "データ提供を再開しました",
  },
};
