import { z } from "zod";

const MAX_LOGIN_ID_LENGTH = 254;
const MAX_BANK_PASSWORD_LENGTH = 256;

/**
 * Issuer prefixes and lengths of Visa, Mastercard, American Express, JCB, Diners Club, Discover and
 * UnionPay. Visa's retired 13-digit form is absent: Japan Post Bank's IDs have that length.
 */
const CARD_NUMBER_PATTERNS = [
  /^4\d{15}(\d{3})?$/,
  /^(5[1-5]|2[2-7])\d{14}$/,
  /^3[47]\d{13}$/,
  /^35\d{14,17}$/,
  /^3(0[0-59]|[689]\d)\d{11,16}$/,
  /^6(011|4[4-9]\d|[25]\d\d)\d{12,15}$/,
];

/** Anything but a letter or a digit. Unicode classes ー as a letter, but an IME types it for "-". */
const SEPARATORS = /[^\p{L}\p{N}]|ー/gu;

function hasValidLuhnChecksum(digits: string): boolean {
  const checksum = [...digits].reverse().reduce((sum, digit, index) => {
    const value = Number(digit) * (index % 2 === 1 ? 2 : 1);
    return sum + (value > 9 ? value - 9 : value);
  }, 0);
  return checksum % 10 === 0;
}

export function isPaymentCardNumber(text: string): boolean {
  const digits = text.normalize("NFKC").replace(SEPARATORS, "");
  return (
    CARD_NUMBER_PATTERNS.some((pattern) => pattern.test(digits)) && hasValidLuhnChecksum(digits)
  );
}

/** Leaves kana and kanji as typed, which NFKC over the whole text would not. */
function toHalfWidthAscii(text: string): string {
  return text
    .replace(/[！-～]/g, (character) => character.normalize("NFKC"))
    .replace(/(\d)[ー−‐―](?=\d)/g, "$1-");
}

/** Pasted text can hold zero-width characters, which would cost one of the bank's login attempts. */
function removeFormatCharacters(text: string): string {
  return text.replace(/\p{Cf}/gu, "");
}

/** The only two fields that are ever accepted for a bank. */
export const bankLoginSchema = z.strictObject({
  loginId: z
    .string()
    .max(MAX_LOGIN_ID_LENGTH)
    .overwrite(toHalfWidthAscii)
    .overwrite(removeFormatCharacters)
    .trim()
    .min(1)
    .refine((loginId) => !/\p{Cc}/u.test(loginId), "Must not contain a control character")
    .refine((loginId) => !isPaymentCardNumber(loginId), {
      message: "A payment-card number is never stored. Use the login ID of the issuer's website",
      params: { code: "card_number_refused" },
    }),
  /** Neither trimmed nor normalised. */
  password: z.string().min(1).max(MAX_BANK_PASSWORD_LENGTH),
});
export type BankLogin = z.infer<typeof bankLoginSchema>;
