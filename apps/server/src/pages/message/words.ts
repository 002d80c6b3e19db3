const pt = {
  heading: (count: number): string => (count > 1 ? "Seus avisos" : "Seu aviso"),
  ask: (when: string) => `Você vai ${when}?`,
  amountChanged: "O valor mudou. Confira antes de avisar que pagou.",
  openApp: "Abrir no app",
  stop: {
    heading: "Parar de receber",
    what: {
      urgent: "Avisos urgentes, por SMS ou e-mail: vaga liberada, jogo cancelado ou mudado.",
      mail: "Lembretes de jogo e cobranças, por e-mail.",
    },
    inApp: "Os avisos continuam no app, e dá para ligar de novo em Ajustes.",
    button: "Não quero mais receber",
    done: "Pronto, você não recebe mais.",
    undo: "Voltar a receber",
  },
};

const en: typeof pt = {
  heading: (count) => (count > 1 ? "Your notices" : "Your notice"),
  ask: (when) => `Are you in for ${when}?`,
  amountChanged: "The amount has changed. Check it before saying that you paid.",
  openApp: "Open in the app",
  stop: {
    heading: "Stop these messages",
    what: {
      urgent: "Urgent notices, by SMS or e-mail: a freed place, a cancelled or changed game.",
      mail: "Game reminders and charges, by e-mail.",
    },
    inApp: "Notices still show in the app, and Settings can turn these back on.",
    button: "Stop sending them",
    done: "Done. You will get no more.",
    undo: "Send them again",
  },
};

export const MESSAGE_WORDS = { pt, en };
