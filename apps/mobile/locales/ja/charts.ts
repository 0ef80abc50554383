export const charts = {
  balanceSummary: "残高のグラフ。{{fromDate}}は{{fromBalance}}、{{toDate}}は{{toBalance}}。",
};
