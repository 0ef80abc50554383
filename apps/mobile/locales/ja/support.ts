export const support = {
  title: "ヘルプ",
  pages: { faq: "よくある質問", terms: "利用規約", privacy: "プライバシーポリシー" },
  feedback: {
    title: "お問い合わせ",
    kind: "種類",
    kinds: { feedback: "ご意見", bug: "不具合", question: "質問" },
    placeholders: {
      feedback: "ご要望やお気づきの点をお聞かせください",
      bug: "どの画面で、何をすると、どうなりましたか？",
      question: "お困りのことをお書きください",
    },
    text: "内容",
    textHint: "パスワードやカード番号は書かないでください。",
    textInvalid: "1〜{{maxLength}}文字で入力してください",
    priority: "プレミアムのお問い合わせは優先して対応します。",
    replyAddress: "返信は {{email}} にお送りします。",
    confirmEmail: "返信を受け取るには、メールアドレスを確認してください",
    submit: "送信する",
    sent: "送信しました。ありがとうございます。",
  },
};
