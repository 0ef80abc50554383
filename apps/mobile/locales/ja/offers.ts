export const offers = {
  title: "ご案内",
  detailTitle: "ご案内の詳細",
  carouselTitle: "{{partnerBankName}}からのご案内",
  seeAll: "ご案内一覧",
  until: "{{date}}まで",
  targeted: "あなた向け",
  targetingNote: "提供中のデータをもとに表示しています。内容を確認する",
  publisherNote:
    "ご案内は{{partnerBankName}}が掲載しています。条件などは銀行にお問い合わせください。",
  openLink: "銀行のサイトで詳しく見る",
  empty: "いまはご案内がありません",
  emptyMessage: "新しいご案内はホームに表示されます。",
  unavailable: "このご案内は、現在ご覧いただけません",
};
