export const pt = {
  title: "Avisos",
  unread_one: "{{count}} aviso novo",
  unread_other: "{{count}} avisos novos",
  isNew: "Novo",
  seeAll: "Marcar como lidos",
  open: "Ver",
  empty: "Nenhum aviso",
  emptyText: "Lista aberta, vaga liberada, jogo que mudou: tudo aparece aqui, por 90 dias.",
  unknown: "Há uma novidade. Atualize o app para ver.",
  settings: {
    title: "Avisos",
    reminders: "Lembretes",
    urgent: "Urgentes por SMS ou e-mail",
    urgentHint:
      "Vaga liberada, jogo cancelado ou mudado, convite ou recado de goleiro: vão para o seu contato se você não vir no app em 1 minuto.",
    mail: "Lembretes e cobranças por e-mail",
    mailHint: "Só o que você não vir no app em 15 minutos. Precisa de um e-mail na sua conta.",
    phoneOff: "Ative as notificações para receber lembretes e avisos com o app fechado.",
    allow: "Ativar notificações",
    phoneBlocked: "As notificações estão desligadas neste celular. Os avisos continuam no app.",
    openSystem: "Abrir ajustes do celular",
  },
  channel: "Lembretes e avisos",
  refusals: {},
  commands: {
    seeNotices: "Marcar avisos como lidos",
    muteReminder: "Ligar ou desligar um lembrete",
    setUrgentByContact: "Avisos por SMS ou e-mail",
    setRemindersByMail: "Lembretes por e-mail",
    setCalendarKey: "Endereço do calendário",
  },
};

export const en: typeof pt = {
  title: "Notices",
  unread_one: "{{count}} new notice",
  unread_other: "{{count}} new notices",
  isNew: "New",
  seeAll: "Mark as read",
  open: "View",
  empty: "No notices",
  emptyText:
    "A list that opens, a place that frees up, a game that moves: it all shows here, for 90 days.",
  unknown: "Something is new. Update the app to see it.",
  settings: {
    title: "Notices",
    reminders: "Reminders",
    urgent: "Urgent ones by SMS or e-mail",
    urgentHint:
      "A freed place, a cancelled or changed game, a keeper invite or message: they go to your contact if you have not seen them in the app within a minute.",
    mail: "Reminders and charges by e-mail",
    mailHint:
      "Only what you have not seen in the app in 15 minutes. Your account needs an address.",
    phoneOff: "Turn on notifications to get reminders and notices while the app is closed.",
    allow: "Turn on notifications",
    phoneBlocked: "Notifications are off on this phone. Notices still show in the app.",
    openSystem: "Open the phone's settings",
  },
  channel: "Reminders and notices",
  refusals: {},
  commands: {
    seeNotices: "Mark notices as read",
    muteReminder: "Turn a reminder on or off",
    setUrgentByContact: "Notices by SMS or e-mail",
    setRemindersByMail: "Reminders by e-mail",
    setCalendarKey: "Calendar address",
  },
};
