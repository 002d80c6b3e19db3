export const pt = {
  message: "Mensagem",
  send: "Enviar",
  unsent: "Aguardando envio",
  unread_one: "{{count}} mensagem nova",
  unread_other: "{{count}} mensagens novas",
  erased: "Mensagem apagada",
  earlier: "Ver mensagens anteriores",
  empty: "Nenhuma mensagem ainda",
  emptyGroup: "Puxe a resenha. O que você escrever sem sinal sai quando ele voltar.",
  emptyInvite: "Só o goleiro e os admins do grupo leem esta conversa.",
  tooLong_one: "Passou {{count}} caractere do limite.",
  tooLong_other: "Passou {{count}} caracteres do limite.",
  quick: {
    keeper: {
      first: "Estou a caminho",
      second: "Cheguei",
      third: "Qual é a quadra?",
    },
    group: {
      first: "Tudo certo pro jogo?",
      second: "Já está chegando?",
      third: "Valeu, paredão!",
    },
  },
  refusals: {
    chat_blocked: "Esta conversa está bloqueada.",
    chat_too_fast: "Muitas mensagens seguidas. Espere alguns minutos.",
  },
  commands: {
    sendMessage: "Mensagem",
    readChat: "Ler a conversa",
  },
};

export const en: typeof pt = {
  message: "Message",
  send: "Send",
  unsent: "Waiting to send",
  unread_one: "{{count}} new message",
  unread_other: "{{count}} new messages",
  erased: "Message deleted",
  earlier: "Show earlier messages",
  empty: "No messages yet",
  emptyGroup: "Say hello. Anything you write offline is sent when the signal is back.",
  emptyInvite: "Only the keeper and the group's admins read this chat.",
  tooLong_one: "{{count}} character over the limit.",
  tooLong_other: "{{count}} characters over the limit.",
  quick: {
    keeper: {
      first: "On my way",
      second: "I'm here",
      third: "Which court?",
    },
    group: {
      first: "All set for the game?",
      second: "Nearly here?",
      third: "Thanks, great game!",
    },
  },
  refusals: {
    chat_blocked: "This chat is blocked.",
    chat_too_fast: "Too many messages in a row. Wait a few minutes.",
  },
  commands: {
    sendMessage: "Message",
    readChat: "Read the chat",
  },
};
