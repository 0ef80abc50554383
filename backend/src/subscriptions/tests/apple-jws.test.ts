import { createAppleSigner } from "@tsuzuri/dev-backend/stand-ins/stores/apple-signer";
import { UnsecuredJWT } from "jose";
import { expect, test } from "vitest";
import { verifyAppleJws } from "../stores/apple-jws";
import { InvalidSignatureError } from "../stores/store-client";

const PAYLOAD = { productId: "premium", signedDate: Date.parse("2027-01-07") };

const apple = await createAppleSigner();
const forger = await createAppleSigner();
const [, appleIntermediate, appleRoot] = apple.chain;
const [forgedLeaf, forgedIntermediate] = forger.chain;

test("a JWS under the pinned root gives its payload", async () => {
  expect(await verifyAppleJws(await apple.signPayload(PAYLOAD), apple.rootFingerprint)).toEqual(
    PAYLOAD,
  );
});

test.each([
  ["another root", () => forger.signPayload(PAYLOAD)],
  [
    "an intermediate that the root did not issue",
    () => forger.signPayload(PAYLOAD, [forgedLeaf, forgedIntermediate, appleRoot]),
  ],
  [
    "a leaf that the intermediate did not issue",
    () => forger.signPayload(PAYLOAD, [forgedLeaf, appleIntermediate, appleRoot]),
  ],
  ["a signature that is not the leaf's", () => forger.signPayload(PAYLOAD, apple.chain)],
  ["an incomplete chain", () => apple.signPayload(PAYLOAD, apple.chain.slice(0, 2))],
  [
    "a date outside the certificates' validity",
    () => apple.signPayload({ ...PAYLOAD, signedDate: 0 }),
  ],
  ["no signature", () => new UnsecuredJWT(PAYLOAD).encode()],
  ["invalid syntax", () => "not a JWS"],
])("a JWS with %s is refused", async (_name, createJws) => {
  await expect(verifyAppleJws(await createJws(), apple.rootFingerprint)).rejects.toThrow(
    InvalidSignatureError,
  );
});

test.each(["leafOid", "intermediateOid"])(
  "a chain under the pinned root with another %s is refused",
  async (option) => {
    const signer = await createAppleSigner({ [option]: "1.2.3.4" });
    await expect(
      verifyAppleJws(await signer.signPayload(PAYLOAD), signer.rootFingerprint),
    ).rejects.toThrow(InvalidSignatureError);
  },
);
