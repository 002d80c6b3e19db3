export * from "./card-views";
export { EXPENSE_DESCRIPTION_MAX, expenseFields } from "./expenses";
export { addMonths } from "./monthly";
export { paymentIdOf } from "./rows";
export type { Charge, Expense, Payment as ChargePayment, PixCard } from "./rows";
