import { startLinking } from "@test/accounts";
import { startFileBackend } from "@test/file-backend";
import { signUpUser } from "@test/users";
import { secondsInDay } from "date-fns/constants";
import { expect, test } from "vitest";

const backend = await startFileBackend();

test("a job in progress finishes before the clock jumps", async () => {
  const link = await startLinking(backend, await signUpUser(backend), { delayMs: 300 });

  await backend.sendControl("POST", "/clock", { advanceSeconds: secondsInDay });

  // The first sync, and the scheduled one that the jump made due.
  expect(link.bank.getAttempts().attempts).toBe(2);
});

test("a code requested just before a jump past its expiry is mailed", async () => {
  const user = await signUpUser(backend);

  await backend.sendControl("POST", "/clock", { advanceSeconds: secondsInDay });

  expect(backend.standIns.smtp.inbox.filter(({ to }) => to === user.email)).toHaveLength(1);
});
