import { linkAccount, startLinking } from "@test/accounts";
import { startSplitBackend } from "@test/split-backend";
import { signUpUser } from "@test/users";
import { secondsInDay } from "date-fns/constants";
import { expect, test } from "vitest";
import { COFFEE, listAmounts } from "./fixtures";

const backend = await startSplitBackend();

test("a killed worker's unproven password is not sent again", async () => {
  const link = await startLinking(backend, await signUpUser(backend));
  await backend.killWorkerDuringLogin(link.bank);
  backend.startTakeoverWorker();
  await backend.advanceClock(2 * secondsInDay);
  expect(await link.getAccount()).toMatchObject({
    syncState: "needs_action",
    needsActionReason: "unclear_response",
  });
  expect(link.bank.getAttempts().attempts).toBe(1);
});

test("a killed worker's sync is repeated if its password has worked before", async () => {
  const user = await signUpUser(backend);
  const firstWorker = backend.startWorker();
  const link = await linkAccount(backend, user);
  await firstWorker.stop();
  link.bank.update({ transactions: [COFFEE] });
  backend.clock.advance(secondsInDay);
  await backend.killWorkerDuringLogin(link.bank);
  backend.startTakeoverWorker();
  await backend.advanceClock(0);
  expect((await link.getAccount()).syncState).toBe("ok");
  expect(await listAmounts(user)).toEqual([-450]);
});
