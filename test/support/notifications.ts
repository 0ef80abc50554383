import { deliveries, notices } from "@tsuzuri/backend/notifications/tables";
import type { BankTransaction } from "@tsuzuri/dev-backend/stand-ins/bank/logins";
import { toLedgerDate, type AlertSettings, type PushDevice, type StoreName } from "@tsuzuri/shared";
import { eq, getTableColumns } from "drizzle-orm";
import { randomBytes, randomUUID } from "node:crypto";
import { linkAccount } from "./accounts";
import type { TestBackend } from "./backend";
import { setSubscription } from "./premium";
import { confirmEmail, signUpUser, type TestUser } from "./users";

export function createDeviceToken(): string {
  return randomBytes(32).toString("hex");
}

export async function registerDevice(
  backend: Pick<TestBackend, "standIns">,
  user: Pick<TestUser, "api">,
  options: Partial<PushDevice> & { previousToken?: string } = {},
) {
  const { platform = "ios", token = createDeviceToken(), previousToken } = options;
  await user.api.registerDevice({ body: { platform, token, previousToken } });
  return {
    token,
    /** What the gateway has accepted for this token, oldest first. */
    listPushes: () => backend.standIns.push.pushes.filter((push) => push.token === token),
  };
}

/** Returns a function that adds rows to `link`'s statement, dated today by default, and syncs. */
export function createRowPoster(
  backend: TestBackend,
  link: Awaited<ReturnType<typeof linkAccount>>,
) {
  return (...rows: Partial<BankTransaction>[]) => {
    const defaults = {
      date: toLedgerDate(backend.clock.now()),
      amount: -1200,
      description: "ローソン",
    };
    for (const row of rows) link.bank.appendTransaction({ ...defaults, id: randomUUID(), ...row });
    return link.syncAgain();
  };
}

interface AlertUserOptions {
  settings?: Partial<AlertSettings>;
  platform?: PushDevice["platform"];
  store?: StoreName;
  language?: "ja" | "en";
  /** What the bank shows at the first sync. */
  transactions?: BankTransaction[];
}

/** A premium user with a confirmed address, one device, one link, push on and a ¥100,000 threshold. */
export async function createAlertUser(backend: TestBackend, options: AlertUserOptions = {}) {
  const { settings, platform, store, language = "en", transactions = [] } = options;
  const user = await signUpUser(backend, { language });
  await confirmEmail(backend, user);
  await setSubscription(backend, user, { store });
  await user.api.updateAlertSettings({
    body: { newTxPush: true, largeMoveThreshold: 100_000, ...settings },
  });
  const device = await registerDevice(backend, user, { platform });
  const link = await linkAccount(backend, user, { transactions });
  return { user, device, link, syncNewRows: createRowPoster(backend, link) };
}

/** Returns the user's mail apart from sign-in codes, which have no HTML part. */
export function listAlertMail(backend: Pick<TestBackend, "standIns">, user: TestUser) {
  return backend.standIns.smtp.inbox.filter((mail) => mail.to === user.email && mail.html);
}

export function loadDeliveries(backend: Pick<TestBackend, "db">, user: TestUser) {
  return backend.db
    .select(getTableColumns(deliveries))
    .from(deliveries)
    .innerJoin(notices, eq(notices.id, deliveries.noticeId))
    .where(eq(notices.userId, user.id))
    .orderBy(notices.sequence, deliveries.channel);
}
