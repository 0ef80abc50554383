import { BasicConstraintsExtension, X509Certificate } from "@peculiar/x509";
import { compactVerify, decodeJwt, decodeProtectedHeader, importX509 } from "jose";
import { createHash } from "node:crypto";
import { z } from "zod";
import { InvalidSignatureError } from "./store-client";

/** Apple's root also issues developers' certificates. These extensions mark the App Store's own. */
export const APP_STORE_SIGNER_OID = "1.2.840.113635.100.6.11.1";
export const APPLE_INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1";

const certificateSchema = z.string().transform((base64) => new X509Certificate(base64));
const headerSchema = z.object({
  x5c: z.tuple([certificateSchema, certificateSchema, certificateSchema]),
});
const signedDateSchema = z.object({ signedDate: z.number().transform((time) => new Date(time)) });

export function computeFingerprint(certificate: X509Certificate): string {
  return createHash("sha256").update(Buffer.from(certificate.rawData)).digest("hex");
}

async function isSignedByAppStore(jws: string, rootFingerprint: string): Promise<boolean> {
  const chain = headerSchema.parse(decodeProtectedHeader(jws)).x5c;
  const [leaf, intermediate, root] = chain;
  const { signedDate } = signedDateSchema.parse(decodeJwt(jws));
  await compactVerify(jws, await importX509(leaf.toString("pem"), "ES256"), {
    algorithms: ["ES256"],
  });
  return (
    computeFingerprint(root) === rootFingerprint &&
    chain.every(({ notBefore, notAfter }) => notBefore <= signedDate && signedDate <= notAfter) &&
    intermediate.getExtension(BasicConstraintsExtension)?.ca === true &&
    intermediate.getExtension(APPLE_INTERMEDIATE_OID) !== null &&
    leaf.getExtension(APP_STORE_SIGNER_OID) !== null &&
    (await intermediate.verify({ publicKey: root, signatureOnly: true })) &&
    (await leaf.verify({ publicKey: intermediate, signatureOnly: true }))
  );
}

/** Returns the payload of `jws` if its `x5c` chain ends in the root with this SHA-256 fingerprint. */
export async function verifyAppleJws(jws: string, rootFingerprint: string): Promise<unknown> {
  const isTrusted = await isSignedByAppStore(jws, rootFingerprint).catch(() => false);
  if (!isTrusted) throw new InvalidSignatureError();
  return decodeJwt(jws);
}
