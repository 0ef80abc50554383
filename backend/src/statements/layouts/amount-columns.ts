import type { SignConvention } from "../draft";
import type { Header } from "./header";
import { type Columns, listAmountColumns, NO_COLUMNS } from "./layout";

/** One way in which a header can state amounts. */
interface AmountScheme {
  signConvention: SignConvention;
  columns: Partial<Columns>;
}

/** Returns the schemes for which `header` has the columns, most explicit first. */
function listSchemes(header: Header): AmountScheme[] {
  const outflow = header.findByTerm("outflow", "charge", "payment");
  const inflow = header.findByTerm("inflow");
  const refund = header.findByTerm("refund");
  const [amount] = header.findByTerm("amount");
  const [charge] = header.findByTerm("charge");
  const [signedAmount] =
    amount === undefined
      ? header.findByTerm("signedAmount", "flow")
      : header.findByTerm("signedAmount");
  const schemes: AmountScheme[] = [];
  const addScheme = (signConvention: SignConvention, columns: Partial<Columns>) =>
    schemes.push({ signConvention, columns });

  if (inflow.length > 0 && outflow.length > 0) {
    addScheme("directed", { outflow, inflow: [...inflow, ...refund] });
  }
  if (inflow.length > 0 && refund.length > 0) addScheme("directed", { outflow: refund, inflow });
  if (signedAmount !== undefined) addScheme("signed", { amount: [signedAmount] });
  if (charge !== undefined) {
    addScheme("charge", {
      amount: [charge, ...header.findByTerm("payment")],
      price: charge,
      refund,
    });
  }
  if (amount !== undefined) {
    addScheme(header.findByTerm("usageDate").length > 0 ? "usage" : "unspecified", {
      amount: [amount],
      direction: header.findByTerm("flow", "direction"),
    });
  }
  // One side alone is complete only if no unknown column could be the other side. Cards have no
  // other side, so there only a name that ends like an amount raises the doubt.
  const hasBankSide = header.findByTerm("outflow", "inflow").length > 0;
  if (header.findUnknown(hasBankSide ? /./ : /額$|amount/).length === 0) {
    if (outflow.length > 0) addScheme("charge", { amount: outflow, price: outflow[0], refund });
    if (inflow.length > 0) addScheme("directed", { inflow });
  }
  return schemes;
}

function findPointScheme(header: Header): AmountScheme | undefined {
  const [balance] = header.findByTerm("pointBalance", "balance");
  const outflow = header.findByTerm("pointOutflow");
  const inflow = header.findByTerm("pointInflow");
  const amount = header.findByTerm("pointAmount");
  if (outflow.length + inflow.length > 0) {
    return { signConvention: "directed", columns: { outflow, inflow, balance } };
  }
  return amount.length > 0
    ? { signConvention: "unspecified", columns: { amount, balance } }
    : undefined;
}

/** Prefers a scheme whose columns are in yen. */
export function findAmountScheme(header: Header): AmountScheme | undefined {
  const schemes = listSchemes(header);
  const isInYen = ({ columns }: AmountScheme) =>
    !listAmountColumns({ ...NO_COLUMNS, ...columns }).some((index) => header.isForeign(index));
  return schemes.find(isInYen) ?? schemes[0] ?? findPointScheme(header);
}
