import type { budget as source } from "../ja/budget";
import type { Translation } from "../translation";

export const budget: Translation<typeof source> = {
  suggest: "Suggest a budget",
  byCategory: "By category",
  editAll: "Edit all",
  unbudgeted: "Spending without a budget",
  saved: "Budget saved",
  used: "Budget used",
  spentOfBudget: "{{spent}} of {{budget}}",
  amountLeft: "{{amount}} left",
  amountOver: "{{amount}} over",
  empty: {
    title: "No budget yet",
    message: "Answer four questions to start from what households like yours spend.",
    enter: "Enter my own amounts",
  },
  home: {
    title: "This month’s budget",
    set: "Set a budget",
    unbudgeted: "Leaves out {{amount}} without a budget",
  },
  summary: {
    left: "Left in your budget",
    over: "Over budget",
    spent: "Spent",
    budget: "Budget",
    dailyAllowance: "{{amount}} a day for {{count}} days",
    dailyAllowance_one: "{{amount}} for the last day",
    allSpending: "With {{amount}} that has no budget, you spent {{total}} in all.",
  },
  form: {
    title: "Edit budget",
    monthlyBudget: "Monthly budget",
    carryOver: "Applies from {{month}} until you change it. Leave an amount blank for no budget.",
    none: "None",
    invalid: "Enter a whole number from ¥0 to {{maximum}}.",
    spentIn: "Spent in {{month}}",
    previousTotal: "{{amount}} in {{month}}",
    currentAmount: "Now {{amount}}",
    total: "Monthly total",
  },
  questions: {
    title: "Suggest a budget",
    intro:
      "See what households like yours spend. We need your household size and age. Income and region bring the figures closer.",
    privacy:
      "Your answers are saved to your profile. While you agree to data sharing, {{partnerBankName}} receives your age band, income band and region.",
    submit: "Show averages",
  },
  suggestion: {
    title: "Suggested budget",
    heading: "Monthly averages of similar households",
    caveat:
      "These are estimates to the nearest ¥100, and you can change any of them. The housing figure includes home owners, so it is far below a typical rent.",
    credit:
      "Source: Family Income and Expenditure Survey (mainly 2025), Statistics Bureau of Japan. Figures processed by Tsuzuri.",
    withoutRegion:
      "We have no regional figures for a household like yours, so these cover all of Japan.",
    withoutIncome:
      "We have no figures by income for a household like yours, so these cover all incomes and all of Japan.",
    housingHint: "If you pay rent or a mortgage, enter your real payment.",
    omitted:
      "Budgets for categories that aren’t listed, such as tax and insurance, stay as they are.",
    accept: "Use this budget",
  },
};
