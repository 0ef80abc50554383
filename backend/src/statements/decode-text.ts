import Encoding from "encoding-japanese";

// Pairs of half-width kana in CP932 are also valid EUC-JP, which the library would prefer.
Encoding.orders.splice(Encoding.orders.indexOf("EUCJP"), 0, "SJIS");

export function decodeText(bytes: Uint8Array): string {
  return Encoding.convert(bytes, { to: "UNICODE", from: "AUTO", type: "string" });
}
