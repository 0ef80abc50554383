import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from "@peculiar/x509";
import {
  APP_STORE_SIGNER_OID,
  APPLE_INTERMEDIATE_OID,
  computeFingerprint,
} from "@tsuzuri/backend/subscriptions/stores/apple-jws";
import { generateKeyPair, SignJWT, type CryptoKey, type JWTPayload } from "jose";

const ASN1_NULL = new Uint8Array([5, 0]);
/** Wide enough for any position of the adjustable clock. */
const VALIDITY = { notBefore: new Date("2000-01-01"), notAfter: new Date("3000-01-01") };

async function issueCertificate(
  subject: string,
  extensions: Extension[],
  issuer?: { subject: string; privateKey: CryptoKey },
) {
  const { publicKey, privateKey } = await generateKeyPair("ES256");
  const certificate = await X509CertificateGenerator.create({
    ...VALIDITY,
    subject,
    publicKey,
    extensions,
    issuer: issuer?.subject ?? subject,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: { name: "ECDSA", hash: "SHA-256" },
  });
  return { subject, privateKey, certificate };
}

/** Signs as the App Store does, with a chain of three certificates under a root of its own. */
export async function createAppleSigner({
  leafOid = APP_STORE_SIGNER_OID,
  intermediateOid = APPLE_INTERMEDIATE_OID,
} = {}) {
  const authorityExtension = new BasicConstraintsExtension(true);
  const root = await issueCertificate("CN=Stand-in root", [authorityExtension]);
  const intermediate = await issueCertificate(
    "CN=Stand-in intermediate",
    [authorityExtension, new Extension(intermediateOid, false, ASN1_NULL)],
    root,
  );
  const leaf = await issueCertificate(
    "CN=Stand-in signer",
    [new Extension(leafOid, false, ASN1_NULL)],
    intermediate,
  );
  const chain = [leaf, intermediate, root].map(({ certificate }) => certificate.toString("base64"));

  return {
    chain,
    rootFingerprint: computeFingerprint(root.certificate),
    signPayload: (payload: JWTPayload, x5c = chain) =>
      new SignJWT(payload).setProtectedHeader({ alg: "ES256", x5c }).sign(leaf.privateKey),
  };
}
