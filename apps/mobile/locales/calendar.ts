export const pt = {
  add: "Salvar no meu calendário",
  addFailed: "Não deu para salvar no calendário. Tente de novo.",
  needsSignal: "Sem sinal para baixar o jogo. Tente de novo quando voltar.",
  needsPermission: "Libere o acesso ao calendário nos ajustes do celular.",
  feed: {
    title: "Calendário",
    text: "Seus jogos no seu calendário, com as mudanças e os cancelamentos.",
    create: "Criar endereço do calendário",
    secret: "Quem tiver este endereço vê onde e quando você joga.",
    subscribe: "Abrir no calendário",
    copy: "Copiar endereço",
    copied: "Copiado.",
    noApp:
      "Não abriu? Copie o endereço e use “adicionar por URL” no seu calendário. No Google Agenda, isso só existe no site, pelo computador.",
    onAndroid:
      "O app do Google Agenda não aceita endereços. Copie este e, em um computador, cole em calendar.google.com › Outras agendas › Do URL. Depois, no app, ative Sincronizar na agenda Pelada.",
    replace: "Trocar endereço",
    revoke: "Desativar",
    sure: "O endereço atual para de funcionar",
    sureText: "Os calendários que usam este endereço deixam de receber seus jogos.",
    waiting: "Aguardando envio. Vale assim que houver sinal.",
  },
};

export const en: typeof pt = {
  add: "Add to calendar",
  addFailed: "Could not add it to the calendar. Try again.",
  needsSignal: "No signal to download the game. Try again when it is back.",
  needsPermission: "Allow calendar access in the phone's settings.",
  feed: {
    title: "Calendar",
    text: "Your games in your calendar, with changes and cancellations.",
    create: "Create a calendar address",
    secret: "Whoever has this address sees where and when you play.",
    subscribe: "Open in calendar",
    copy: "Copy address",
    copied: "Copied.",
    noApp:
      "Nothing opened? Copy the address and use “add from URL” in your calendar. Google Calendar has that only on its website, on a computer.",
    onAndroid:
      "The Google Calendar app takes no addresses. Copy this one and, on a computer, paste it at calendar.google.com › Other calendars › From URL. Then turn on Sync for Pelada in the app.",
    replace: "Replace address",
    revoke: "Turn off",
    sure: "The current address will stop working",
    sureText: "Calendars that use this address will no longer get your games.",
    waiting: "Waiting to send. It takes effect once there is signal.",
  },
};
