import type { Topic } from "../engine/topic";
import { claimPixCard, confirmPixCard, postPixCard, rejectPixCard } from "./cards";
import { chargeCheckIns, chargesFollowGames, checkInReads } from "./daily";
import { debtsOfLeavers } from "./debtors";
import { addExpense, deleteExpense } from "./expenses";
import { moneyFollowsLinks } from "./merge";
import { booksFollowGroup, chargeMonth, chargeOnTheFirst } from "./monthly";
import { markPaid, undoPayments, waiveCharge } from "./payments";
import { grantPro } from "./pro";
import { books, charges, expenses, payments, pixCards, shares } from "./rows";

export const money = {
  tables: { books, charges, payments, shares, pixCards, expenses },
  commands: {
    markPaid,
    undoPayments,
    waiveCharge,
    chargeMonth,
    postPixCard,
    claimPixCard,
    confirmPixCard,
    rejectPixCard,
    addExpense,
    deleteExpense,
    grantPro,
  },
  reactions: [
    ...debtsOfLeavers,
    booksFollowGroup,
    moneyFollowsLinks,
    chargeCheckIns,
    chargesFollowGames,
  ],
  timers: [chargeOnTheFirst],
  reads: checkInReads,
} satisfies Topic;
