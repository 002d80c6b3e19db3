export const pt = {
  list: {
    title: "A lista se fecha sozinha",
    text: "Mande o link uma vez. A galera confirma e a lista de espera anda sem você.",
  },
  keeper: {
    title: "Faltou goleiro? Chame um",
    text: "Ache goleiros na sua cidade, combine pelo chat e pague com Pix.",
  },
  kick: {
    title: "Sem sinal, o jogo segue",
    text: "Check-in, sorteio e placar funcionam na quadra, mesmo sem internet.",
  },
  page: "Página {{page}} de {{pages}}",
  start: "Começar",
};

export const en: typeof pt = {
  list: {
    title: "The list fills itself",
    text: "Send the link once. Everyone answers, and the waitlist moves without you.",
  },
  keeper: {
    title: "No keeper? Call one in",
    text: "Find goalkeepers in your city, agree in the chat and pay with Pix.",
  },
  kick: {
    title: "No signal, play on",
    text: "Check-in, the draw and the score all work at the court, even offline.",
  },
  page: "Page {{page}} of {{pages}}",
  start: "Get started",
};
