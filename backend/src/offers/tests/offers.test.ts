import { startFileBackend } from "@test/file-backend";
import { addEntry } from "@test/ledger";
import { publishOffer } from "@test/offers";
import { signUpUser } from "@test/users";
import { createPartnerClient, deleteAllOffers } from "@tsuzuri/dev-backend/demo/offers";
import { afterEach, describe, expect, test } from "vitest";

const backend = await startFileBackend();
afterEach(() => deleteAllOffers(backend));

async function listOfferIds(user) {
  return (await user.api.listOffers()).items.map(({ id }) => id);
}

async function signUpWithProfile(profile) {
  const user = await signUpUser(backend);
  await user.api.updateMe({ body: profile });
  return user;
}

function getTimeAfter(seconds) {
  return new Date(backend.clock.now().getTime() + seconds * 1000).toISOString();
}

describe("dates", () => {
  test("an offer appears at startsAt", async () => {
    const user = await signUpUser(backend);
    await publishOffer(backend, "future", { startsAt: getTimeAfter(600) });
    expect(await listOfferIds(user)).toEqual([]);

    await backend.advanceClock(600);

    expect(await listOfferIds(user)).toEqual(["future"]);
  });

  test("an offer disappears at endsAt", async () => {
    const user = await signUpUser(backend);
    await publishOffer(backend, "ending", { endsAt: getTimeAfter(600) });
    expect(await listOfferIds(user)).toEqual(["ending"]);

    await backend.advanceClock(600);

    expect(await listOfferIds(user)).toEqual([]);
  });

  test("the newest offer is first", async () => {
    await publishOffer(backend, "earlier");
    await publishOffer(backend, "later", { startsAt: "2027-01-05T00:00:00+09:00" });

    expect(await listOfferIds(await signUpUser(backend))).toEqual(["later", "earlier"]);
  });
});

describe("targeting", () => {
  test.each([
    { targetTags: [], isListed: true },
    { targetTags: ["age:30s"], isListed: true },
    { targetTags: ["age:60s"], isListed: false },
    { targetTags: ["age:30s", "age:40s"], isListed: true },
    { targetTags: ["age:30s", "region:kanto"], isListed: true },
    { targetTags: ["age:30s", "region:kinki"], isListed: false },
    { targetTags: ["income:3m_5m"], isListed: false },
  ])(
    "$targetTags for a user in their 30s in Kanto: $isListed",
    async ({ targetTags, isListed }) => {
      const user = await signUpWithProfile({ ageBand: "30s", region: "kanto" });
      await publishOffer(backend, "targeted", { targetTags });

      expect((await listOfferIds(user)).includes("targeted")).toBe(isListed);
    },
  );

  test("a category tag matches spending in the previous month", async () => {
    const user = await signUpUser(backend);
    await addEntry(user, { date: "2026-12-10", categoryId: "car" });
    await addEntry(user, { date: "2026-11-10", categoryId: "health" });
    await publishOffer(backend, "car", { targetTags: ["category:car"] });
    await publishOffer(backend, "health", { targetTags: ["category:health"] });

    expect(await listOfferIds(user)).toEqual(["car"]);
  });

  test("a user who withdrew consent gets untargeted offers only", async () => {
    const user = await signUpWithProfile({ ageBand: "30s", bankSharingConsent: false });
    await publishOffer(backend, "targeted", { targetTags: ["age:30s"] });
    await publishOffer(backend, "untargeted");

    expect(await listOfferIds(user)).toEqual(["untargeted"]);
  });
});

describe("publishing", () => {
  test("publishing an id again replaces the offer", async () => {
    await publishOffer(backend, "loan", { linkUrl: "https://bank.example/loan" });

    await publishOffer(backend, "loan", { title: "改定" });

    const { items } = await createPartnerClient(backend).listPublishedOffers();
    expect(items).toMatchObject([{ id: "loan", title: "改定", linkUrl: null }]);
  });

  test("a deleted offer leaves users' lists", async () => {
    await publishOffer(backend, "loan");

    await createPartnerClient(backend).deleteOffer({ params: { id: "loan" } });

    expect(await listOfferIds(await signUpUser(backend))).toEqual([]);
  });

  test.each([
    ["title", { title: "  " }],
    ["body", { body: "a\0b" }],
    ["targetTags.0", { targetTags: ["age:thirties"] }],
    ["endsAt", { endsAt: "2026-12-31T00:00:00+09:00" }],
    ["startsAt", { startsAt: "0000-01-01T00:00:00Z" }],
    ["linkUrl", { linkUrl: "http://bank.example/" }],
    ["imageUrl", { imageUrl: "https://other.example/a.png" }],
  ])("an invalid %s is refused by name", async (field, fields) => {
    await expect(publishOffer(backend, "invalid", fields)).rejects.toMatchObject({
      status: 400,
      details: { field },
    });
  });
});
