export const pt = {
  refusals: {
    game_cancelled: "Este jogo foi cancelado.",
  },
  commands: {},
  noticeKinds: {},
};

export const en: typeof pt = {
  refusals: {
    game_cancelled: "This game was cancelled.",
  },
  commands: {},
  noticeKinds: {},
};
