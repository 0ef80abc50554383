import { expect, test } from "vitest";
import { bankLoginSchema } from "../bank-login";

const parseLoginId = (loginId) => bankLoginSchema.safeParse({ loginId, password: "secret" });

test.each([
  ["Visa", "4111111111111111"],
  ["Mastercard", "5555555555554444"],
  ["Mastercard 2-series", "2223003122003222"],
  ["American Express", "378282246310005"],
  ["JCB", "3530111333300000"],
  ["Diners Club", "30569309025904"],
  ["Discover", "6011111111111117"],
  ["UnionPay", "6205500000000000004"],
  ["space-separated", " 4111 1111 1111 1111 "],
  ["hyphenated", "4111-1111-1111-1111"],
  ["dotted", "4111.1111.1111.1111"],
  ["full-width", "４１１１　１１１１－１１１１ー１１１１"],
  ["zero-width-separated", "4111\u200b1111\u200b1111\u200b1111"],
])("a %s card number is refused as a login ID", (_name, loginId) => {
  expect(parseLoginId(loginId).error.issues[0].params.code).toBe("card_number_refused");
});

test.each([
  ["10 digits with a valid Luhn checksum", "4000000002"],
  ["13 digits with a valid Luhn checksum", "4222-2222-22222"],
  ["16 digits with an invalid checksum", "4111111111111112"],
  ["16 digits with no issuer's prefix", "1234567812345670"],
  ["an e-mail address", "taro@example.com"],
])("a login ID of %s is accepted", (_name, loginId) => {
  expect(parseLoginId(loginId).data.loginId).toBe(loginId);
});

test("a login ID typed in full-width characters becomes half-width", () => {
  expect(parseLoginId("　Ａｂ１２３ー４５６ ").data.loginId).toBe("Ab123-456");
});

test("zero-width characters are removed from a pasted login ID", () => {
  expect(parseLoginId("\u202a0123\u200b456\u202c").data.loginId).toBe("0123456");
});

test("a login ID that contains a control character is refused", () => {
  expect(parseLoginId("0123\u0000456").success).toBe(false);
});

test("the password is kept exactly as typed", () => {
  const password = " Ｐａｓｓ ﾜｰﾄﾞ ";
  expect(bankLoginSchema.parse({ loginId: "taro", password }).password).toBe(password);
});

test("a field other than the login ID and password is refused", () => {
  const result = bankLoginSchema.safeParse({ loginId: "taro", password: "secret", otp: "123456" });
  expect(result.success).toBe(false);
});
