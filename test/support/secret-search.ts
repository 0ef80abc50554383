/** Returns the base64 text that `bytes` produce at each of the three offsets in a longer input. */
function listBase64Fragments(bytes: Buffer, encoding: "base64" | "base64url"): string[] {
  return [0, 1, 2].map((offset) => {
    const wholeGroupLength = Math.floor((bytes.length - offset) / 3) * 3;
    return bytes.subarray(offset, offset + wholeGroupLength).toString(encoding);
  });
}

/** Returns the plain, URL-encoded, base64 and hex forms of `secrets` that occur in `text`. */
export function findSecretForms(text: string, secrets: string[]): string[] {
  const forms = secrets.flatMap((secret) => {
    const bytes = Buffer.from(secret);
    return [
      secret,
      encodeURIComponent(secret),
      new URLSearchParams({ value: secret }).toString().slice("value=".length),
      bytes.toString("hex"),
      ...listBase64Fragments(bytes, "base64"),
      ...listBase64Fragments(bytes, "base64url"),
    ];
  });
  const lowerCaseText = text.toLowerCase();
  return forms.filter((form) => lowerCaseText.includes(form.toLowerCase()));
}
