export const charts = {
  period: "表示期間",
  periods: { month: "1か月", quarter: "3か月", year: "1年", all: "全期間" },
  balanceSummary: "残高のグラフ。{{fromDate}}は{{fromBalance}}、{{toDate}}は{{toBalance}}。",
};
