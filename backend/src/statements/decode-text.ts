import Encoding from "encoding-japanese";

export function decodeText(bytes: Uint8Array): string {
  return Encoding.convert(bytes, { to: "UNICODE", from: "AUTO", type: "string" });
}
