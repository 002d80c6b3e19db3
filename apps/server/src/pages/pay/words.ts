import type { Charge } from "@pelada/core";

const pt = {
  preview: { title: "Pix da pelada", description: "Toque para ver o que pagar e o código Pix." },
  kinds: {
    daily: "Diária",
    monthly: "Mensalidade",
    extra: "",
    fine: "Multa",
    refund: "Devolução",
  } satisfies Record<Charge["kind"], string>,
  owes: (amount: string) => `Você deve ${amount}`,
  pay: "Pagar",
  backToGame: "Voltar ao jogo",
  total: "Total",
  paid: "Já paguei",
  paidEarlier: (amount: string) => `Já paguei ${amount}`,
  afterPaying: "Depois de pagar, toque em Já paguei. Quem organiza confere e confirma.",
  claimed: (amount: string) => `Você avisou que pagou ${amount}. Falta quem organiza confirmar.`,
  denied: "Quem organiza não achou o seu último Pix. Confira no banco, ou fale com o grupo.",
  nothing: "Você não deve nada.",
  noKey: "O grupo não tem chave Pix. Combine o pagamento com quem organiza.",
  more: (more: string) => `Entrou mais ${more} depois desta cobrança. O valor aqui não mudou.`,
  payAll: (amount: string) => `Pagar tudo: ${amount}`,
  changed: (was: string, now: string) => `O valor mudou: era ${was}, e agora é ${now}.`,
  seeNew: "Ainda não paguei: ver o valor novo",
  refused: "Não deu para avisar. Fale com quem organiza.",
};

const en: typeof pt = {
  preview: { title: "The game's Pix", description: "Tap to see what to pay, and the Pix code." },
  kinds: {
    daily: "Daily fee",
    monthly: "Monthly fee",
    extra: "",
    fine: "Fine",
    refund: "Paid back",
  },
  owes: (amount) => `You owe ${amount}`,
  pay: "Pay",
  backToGame: "Back to the game",
  total: "Total",
  paid: "I paid",
  paidEarlier: (amount) => `I paid ${amount}`,
  afterPaying: "After paying, tap I paid. The organizer checks and confirms it.",
  claimed: (amount) => `You said that you paid ${amount}. The organizer has yet to confirm it.`,
  denied: "The organizer did not find your last Pix. Check with your bank, or talk to the group.",
  nothing: "You owe nothing.",
  noKey: "The group has no Pix key. Ask the organizer how to pay.",
  more: (more) => `Another ${more} was charged after this request. The amount here is unchanged.`,
  payAll: (amount) => `Pay it all: ${amount}`,
  changed: (was, now) => `The amount has changed: it was ${was}, and is now ${now}.`,
  seeNew: "I have not paid: show the new amount",
  refused: "That could not be sent. Talk to the organizer.",
};

export const PAY_WORDS = { pt, en };
