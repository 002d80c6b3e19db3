export const pt = {
  refusals: {
    list_not_open: "A lista ainda não abriu.",
    list_closed: "A lista fechou: o jogo já começou.",
  },
  commands: {
    answer: "Resposta da lista",
    checkIn: "Check-in",
  },
  noticeKinds: {},
};

export const en: typeof pt = {
  refusals: {
    list_not_open: "The list is not open yet.",
    list_closed: "The list is closed: the game has started.",
  },
  commands: {
    answer: "Answer",
    checkIn: "Check-in",
  },
  noticeKinds: {},
};
