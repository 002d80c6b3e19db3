export const pt = {
  refusals: {
    too_few_to_draw: "Falta gente para formar dois times.",
    assist_needs_goal: "A assistência precisa de um gol de um companheiro de time.",
  },
  commands: {
    confirmDraw: "Sorteio dos times",
    startMatch: "Início da partida",
    setMatchClock: "Cronômetro",
    setAddedTime: "Acréscimo",
    recordGoal: "Gol",
    recordAssist: "Assistência",
    undoEvent: "Lance desfeito",
    endMatch: "Fim da partida",
    endNight: "Fim da noite",
  },
  noticeKinds: {},
};

export const en: typeof pt = {
  refusals: {
    too_few_to_draw: "There are not enough players for two teams.",
    assist_needs_goal: "An assist needs a goal by a teammate.",
  },
  commands: {
    confirmDraw: "Team draw",
    startMatch: "Kick-off",
    setMatchClock: "Timer",
    setAddedTime: "Added time",
    recordGoal: "Goal",
    recordAssist: "Assist",
    undoEvent: "Undone event",
    endMatch: "End of match",
    endNight: "End of night",
  },
  noticeKinds: {},
};
