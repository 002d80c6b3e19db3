import type { Topic } from "../engine/topic";
import { claimPixCard, confirmPixCard, postPixCard, rejectPixCard } from "./cards";
import { chargeCheckIns, chargesFollowBilling, chargesFollowGames, checkInReads } from "./daily";
import { debtsOfLeavers } from "./debtors";
import { addExpense, deleteExpense, repeatExpenses, stopRepeating } from "./expenses";
import { addCharges, cancelCharges, chargeFine, payBack, waiveCharge } from "./extras";
import { feeFollowsHost } from "./hosts";
import { addIncome, deleteIncome } from "./incomes";
import { moneyFollowsLinks } from "./merge";
import { booksFollowGroup, chargeMonth, chargeOnTheFirst } from "./monthly";
import { markPaid, settleSecondMark, takeAdvance, undoPayments } from "./payments";
import { grantPro } from "./pro";
import { remindOfFees } from "./reminders";
import {
  billingChanges,
  books,
  charges,
  expenses,
  fixedExpenses,
  incomes,
  payments,
  pixCards,
  secondMarks,
  shares,
  statements,
} from "./rows";
import { editBooks, statementsFollowEntries } from "./statements";

export const money = {
  tables: {
    books,
    billingChanges,
    charges,
    payments,
    secondMarks,
    shares,
    pixCards,
    expenses,
    fixedExpenses,
    incomes,
    statements,
  },
  commands: {
    markPaid,
    settleSecondMark,
    takeAdvance,
    undoPayments,
    payBack,
    waiveCharge,
    chargeMonth,
    addCharges,
    chargeFine,
    cancelCharges,
    postPixCard,
    claimPixCard,
    confirmPixCard,
    rejectPixCard,
    addExpense,
    deleteExpense,
    stopRepeating,
    addIncome,
    deleteIncome,
    editBooks,
    grantPro,
  },
  reactions: [
    ...debtsOfLeavers,
    booksFollowGroup,
    moneyFollowsLinks,
    chargeCheckIns,
    feeFollowsHost,
    ...chargesFollowBilling,
    chargesFollowGames,
    ...remindOfFees,
    ...statementsFollowEntries,
  ],
  timers: [chargeOnTheFirst, repeatExpenses],
  reads: checkInReads,
} satisfies Topic;
