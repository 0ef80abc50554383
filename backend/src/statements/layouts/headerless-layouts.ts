/** Layouts recognised by the shape of their rows, because the file has no header. */
import { type CellPatterns, type Layout, NO_COLUMNS } from "./layout";

interface HeaderlessLayout {
  name: string;
  /** A record that matches any of these starts the layout. */
  signatures: CellPatterns[];
  layout: Layout;
}

const DATE = /^\S{0,3}\d/;
const AMOUNT = /^\D{0,2}[\d０-９][\d０-９,，.\s]*\D?$/;
const OPTIONAL_AMOUNT = new RegExp(`^$|${AMOUNT.source}`);
const NOT_AN_AMOUNT = /^(?!-?[\d,]{3,}$)/;
const ONE = /^1$/;
const CARD_USER = /^ご?(本人|家族)/;
const PAYMENT_TYPE = /払|回|リボ|分割/;
/** `'26/12`, or what Excel makes of it. */
const BILLING_MONTH = /\d[/年月-]|[a-z]-\d/;
const AMOUNT_WITH_CURRENCY = /\d [a-z]{3}$/i;
const ACCOUNT_NUMBER = /^['‘’]?\d{7,}['’]?$/;
const ANY = /^/;

export const HEADERLESS_LAYOUTS: HeaderlessLayout[] = [
  {
    name: "Vpass, confirmed; d Card, older",
    signatures: [
      [/様$/, /^[\d*]{4}-?[\d*]{4}/],
      [DATE, ANY, AMOUNT, ONE, ONE, AMOUNT],
    ],
    layout: {
      signConvention: "charge",
      columnCount: 7,
      columns: {
        ...NO_COLUMNS,
        date: [0],
        description: [1],
        amount: [2, 5],
        price: 2,
        installmentNumber: 4,
      },
      rowShape: [ANY, ANY, OPTIONAL_AMOUNT, NOT_AN_AMOUNT, ANY, OPTIONAL_AMOUNT],
    },
  },
  {
    name: "Vpass, pending",
    signatures: [
      [ANY, ANY, CARD_USER, PAYMENT_TYPE, NOT_AN_AMOUNT, BILLING_MONTH],
      // A first row whose merchant name has an unquoted comma.
      [DATE, ANY, ANY, CARD_USER, PAYMENT_TYPE, NOT_AN_AMOUNT, BILLING_MONTH],
    ],
    layout: {
      signConvention: "charge",
      isPending: true,
      columnCount: 13,
      columns: { ...NO_COLUMNS, date: [0], description: [1], amount: [6, 7], price: 6 },
      rowShape: [ANY, ANY, CARD_USER],
    },
  },
  {
    name: "SMBC Trust (Prestia)",
    signatures: [[DATE, ANY, AMOUNT_WITH_CURRENCY, ACCOUNT_NUMBER]],
    layout: {
      signConvention: "signed",
      isNewestFirst: true,
      columnCount: 4,
      columns: { ...NO_COLUMNS, date: [0], description: [1], amount: [2], account: 3 },
      rowShape: [ANY, ANY, AMOUNT_WITH_CURRENCY],
    },
  },
];
