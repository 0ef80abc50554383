import { shiftDate, shiftMonth, toLedgerDate, toMonth } from "@tsuzuri/shared";
import type { DevBackend } from "../dev-backend";
import type { LoginBehavior } from "../stand-ins/bank/logins";
import {
  DEMO_ACCOUNTS,
  DEMO_BANK_PASSWORD,
  DEMO_HOUSEHOLDS,
  type DemoAccount,
  type DemoHousehold,
} from "./household";
import { generateMovements } from "./movements";

const HISTORY_MONTHS = 18;
const TIME_DEPOSIT = { name: "定期預金", kind: "time_deposit", balance: 2_000_000 } as const;

interface DemoLogin extends Pick<LoginBehavior, "state"> {
  loginId: string;
  accountName: DemoAccount["name"];
}

/** Logins of one further household, which no user has linked. The dev panel lists them. */
export const TRIAL_LOGINS: (DemoLogin & { note: string })[] = [
  { loginId: "try-bank", accountName: "bank", note: "みなも銀行 or any major bank" },
  { loginId: "try-rakuten", accountName: "rakuten-card", note: "楽天カード, billed to try-bank" },
  { loginId: "try-vpass", accountName: "smbc-card", note: "三井住友カード, billed to try-bank" },
  { loginId: "try-suica", accountName: "suica", note: "Suica, topped up from try-vpass" },
  { loginId: "try-down", accountName: "bank", state: "maintenance", note: "Fails: maintenance" },
  { loginId: "try-otp", accountName: "bank", state: "needs_otp", note: "Fails: one-time code" },
  {
    loginId: "try-expired",
    accountName: "bank",
    state: "password_expired",
    note: "Fails: expired password",
  },
];

export function getHouseholdLoginId(household: DemoHousehold, account: DemoAccount): string {
  return `${household.id}-${account.name}`;
}

const LOGINS_BY_SEED: { seed: string; logins: DemoLogin[] }[] = [
  { seed: "trial", logins: TRIAL_LOGINS },
  ...DEMO_HOUSEHOLDS.map((household) => ({
    seed: household.id,
    logins: DEMO_ACCOUNTS.map((account) => ({
      loginId: getHouseholdLoginId(household, account),
      accountName: account.name,
    })),
  })),
];

function createEmptyLogin({ accountName, state }: DemoLogin) {
  return {
    password: DEMO_BANK_PASSWORD,
    state,
    balance: DEMO_ACCOUNTS.find((account) => account.name === accountName)?.openingBalance,
    transactions: [],
    subAccounts: accountName === "bank" ? [TIME_DEPOSIT] : [],
  };
}

/** Creates the demo logins at the stand-in bank, or continues their statements, up to today. */
export function extendBankHistory({ clock, standIns: { bank }, state }: DevBackend): void {
  const today = toLedgerDate(clock.now());
  const initialStartDate = `${shiftMonth(toMonth(today), -HISTORY_MONTHS)}-01`;
  const { startDate, nextDate } = state.load("demo-history", {
    startDate: initialStartDate,
    nextDate: initialStartDate,
  });
  if (nextDate > today) return;

  for (const { seed, logins } of LOGINS_BY_SEED) {
    const movements = generateMovements({ seed, startDate }, { from: nextDate, to: today });
    for (const demoLogin of logins) {
      const login = bank.findLogin(demoLogin.loginId) ?? createEmptyLogin(demoLogin);
      const newRows = movements.filter(({ accountName }) => accountName === demoLogin.accountName);
      bank.setLogin(demoLogin.loginId, {
        ...login,
        balance: newRows.reduce((balance, row) => balance + row.amount, login.balance ?? 0),
        transactions: [...login.transactions, ...newRows],
      });
    }
  }
  state.save("demo-history", { startDate, nextDate: shiftDate(today, 1) });
}
