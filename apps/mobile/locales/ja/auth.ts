export const auth = {
  genericOperatorName: "運営会社",
  genericPartnerBankName: "提携銀行",
  operatorNotice: "つづりは{{partnerBankName}}ではなく、{{operatorName}}が運営しています。",
  noMergeNotice:
    "{{operatorName}}の一般向け家計簿サービスのアカウントは、閲覧・移行・統合できません。新しく登録してください。",
  welcome: {
    tagline: "{{partnerBankName}}のお客さまのための家計簿",
    signUp: "新規登録",
    automatic: {
      title: "つなぐだけで、家計簿に",
      description: "銀行・カード・電子マネーの明細を取り込み、自動で分類します。",
    },
    countedOnce: {
      title: "二重計上を自動で防ぐ",
      description: "カードの引き落としや口座間の振替を見分けて集計します。",
    },
    secure: {
      title: "預かるのはログイン情報だけ",
      description: "振込用の暗証番号やワンタイムパスワード、カード番号はお聞きしません。",
    },
  },
  fields: {
    email: "メールアドレス",
    emailInvalid: "name@example.com の形式で入力してください",
    password: "パスワード",
    newPassword: "新しいパスワード",
    passwordHint: "{{min}}文字以上。銀行のパスワードとは別のものにしてください。",
    passwordInvalid: "{{min}}〜{{max}}文字で入力してください",
    code: "確認コード",
    codeHint: "コードの有効期限は10分です。届かないときは迷惑メールフォルダもご確認ください。",
    codeInvalid: "6桁の数字を入力してください",
  },
  consents: {
    allRequired: "登録には3つすべての同意が必要です。",
    terms: { label: "利用規約に同意", required: "利用規約への同意が必要です" },
    privacy: {
      label: "プライバシーポリシーに同意",
      required: "プライバシーポリシーへの同意が必要です",
    },
    bankSharing: {
      label: "{{partnerBankName}}へのデータ提供に同意",
      description:
        "ご案内をお届けするため、年代・地域・年収帯とカテゴリ別の月間合計を提供します。ログイン情報や個々の明細は提供しません。",
      required: "データ提供への同意が必要です",
    },
  },
  signUp: { title: "新規登録", submit: "アカウントを作成" },
  signIn: {
    title: "ログイン",
    codeTitle: "確認コードの入力",
    sessionExpired: "ログアウトされました。続けるには、もう一度ログインしてください。",
  },
  reset: {
    link: "パスワードをお忘れの方",
    title: "パスワードの再設定",
    instruction:
      "登録したメールアドレスを入力してください。確認済みのアドレスに、再設定用のコードをお送りします。",
    codeInstruction: "{{email}} が確認済みのアドレスであれば、6桁のコードが届きます。",
    submit: "再設定してログイン",
  },
  code: {
    send: "コードを送信",
    instruction: "{{email}} に届いた6桁のコードを入力してください。",
    submit: "確認する",
    resend: "コードを再送する",
    resent: "新しいコードを送信しました。以前のコードは使えません。",
  },
  errors: {
    email_taken: "このメールアドレスはすでに登録されています。",
    email_already_confirmed: "このメールアドレスは確認済みです。",
    invalid_code:
      "コードが正しくないか、有効期限が切れています。入力し直すか、コードを再送してください。",
    invalid_credentials: "メールアドレスまたはパスワードが正しくありません。",
    password_too_common: "推測されやすいパスワードです。別のものにしてください。",
    wrong_password: "パスワードが正しくありません。",
  },
};
