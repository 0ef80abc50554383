export function sumAmounts(amounts: number[]): number {
  return amounts.reduce((sum, amount) => sum + amount, 0);
}

/** Formats 1234567 as `1,234,567`. */
export function groupDigits(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ",");
}

/** Formats a balance or a total: `¥1,200`, or `−¥1,200` when negative. */
export function formatYen(amount: number): string {
  return `${amount < 0 ? "−" : ""}¥${groupDigits(Math.abs(amount))}`;
}

/** Formats a movement with its direction: `+¥1,200` or `−¥1,200`. */
export function formatSignedYen(amount: number): string {
  return `${amount > 0 ? "+" : ""}${formatYen(amount)}`;
}

/**
 * Parses an amount typed in a form: full-width digits, digit grouping, a yen sign, `円` and a
 * leading minus are accepted. Returns null for anything that is not a whole number of yen.
 */
export function parseTypedYen(text: string): number | null {
  const digits = text
    .normalize("NFKC")
    .replace(/[\s,、¥\\]|円$/g, "")
    .replace(/^[−ー▲△]/, "-");
  return /^[+-]?\d{1,15}$/.test(digits) ? Number(digits) : null;
}
