export * from "./card-views";
export {
  chargeableView,
  courtRentView,
  missesView,
  monthOfferView,
  nightFeesView,
  unchargedMonthView,
  usualExpensesView,
} from "./charging-views";
export { DESCRIPTION_MAX, entryFields, expenseTitle } from "./expenses";
export { extraChargeIdOf, splitCents } from "./extras";
export { centsOf, periodOf } from "./ledger";
export type { ChargeStatus } from "./ledger";
export * from "./month-views";
export { addMonths } from "./monthly";
export * from "./own-views";
export { proUntilView } from "./pro";
export { METHODS, paymentIdOf } from "./rows";
export type {
  BillingChange,
  Books,
  Charge,
  Expense,
  ExpenseLine,
  Figures,
  Income,
  Method,
  Payment as ChargePayment,
  PixCard,
} from "./rows";
export { asSeen, spreadOver } from "./seen";
export type { SeenCharge } from "./seen";
export { csvOf, SHEETS, sheetView } from "./sheets";
export type { SheetName } from "./sheets";
export * from "./views";
