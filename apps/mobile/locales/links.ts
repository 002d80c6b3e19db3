export const pt = {
  title: "Resposta pelo link",
  enabled: "Responder pelo link, sem conta",
  enabledHint: "Quem abre a lista no WhatsApp toca no próprio nome e responde.",
  off: "Desligada",
  notAnInvite:
    "Esse é o link de uma lista. Abra no navegador e entre por lá, ou peça o convite do grupo.",
  people_one: "{{count}} pessoa responde pelo link",
  people_other: "{{count}} pessoas respondem pelo link",
  nobody: "Ninguém respondeu pelo link ainda.",
  how: {
    picked: "Escolheu o nome no link",
    added: "Entrou pelo link",
    sent: "Usa o link pessoal",
  },
  sentOnly: "Tem um link pessoal",
  ending: {
    title: "Tirar {{name}} de admin?",
    action: "Tirar de admin",
    personal_one:
      "O link pessoal que enviou para {{names}} para de funcionar. Um admin envia outro em Membros.",
    personal_other:
      "Os links pessoais que enviou para {{count}} pessoas ({{names}}) param de funcionar. Um admin envia outros em Membros.",
    pay: "Os links de cobrança que enviou param de funcionar.",
  },
  lapsed: {
    own: "O link pessoal parou de funcionar",
    title: "Precisam de outro link pessoal",
    text: "Quem enviou o anterior não é mais admin.",
    send: "Enviar",
    sendLabel: "Enviar link pessoal para {{name}}",
  },
  replace: {
    open: "Trocar o link de {{when}}",
    title: "Trocar o link da lista?",
    text: "O link que já foi para o WhatsApp para de funcionar. As respostas ficam.",
    action: "Trocar o link",
    done: "Link trocado. Compartilhe a lista de novo.",
  },
  send: "Enviar link pessoal",
  personalText:
    "{{name}}, este é o seu link de {{group}}. Toque para dizer se vai, toda semana, sem instalar nada. É só seu, não repasse: {{link}}",
  free: {
    open: "Liberar o nome",
    title: "Liberar o nome {{name}}?",
    text: "Quem responde por ele hoje deixa de poder, e o link pessoal para de funcionar. As respostas ficam.",
    done: "Nome liberado.",
  },
  charge: "Cobrar",
  chargeLabel: "Cobrar {{name}} pelo WhatsApp",
  chargeText:
    "{{name}}, ficou {{amount}} de {{group}}. O Pix está neste link, que é só seu: {{link}}",
  chargeAll: "Cobrar os {{count}} numa mensagem",
  chargeAllText: "💰 *{{group}}*\nFalta acertar:",
  endPayLinks: "Cancelar os links de cobrança",
  payLinksEnded: "Os links de cobrança de {{name}} pararam de funcionar.",
  call: {
    silent: "Chamar quem falta",
    silentText: "⚽ *{{when}}*\nFalta responder: {{names}}.\n\nVai ou não vai? {{link}}",
    promoted: "Avisar quem entrou",
    promotedText:
      "⚽ *{{when}}*\nAbriu vaga! Saiu da espera: {{names}}.\n\nConfirme que viu: {{link}}",
  },
  refusals: {
    name_taken: "Esse nome já tem dono.",
    too_many_names: "Já entraram nomes demais pelo link hoje.",
  },
  commands: {
    setListLinks: "Ligar ou desligar a resposta pelo link",
    replaceListLink: "Trocar o link da lista",
    makeAnswerLink: "Criar link pessoal",
    makePayLink: "Criar link de cobrança",
    endPayLinks: "Cancelar os links de cobrança",
    freeName: "Liberar o nome",
  },
};

export const en: typeof pt = {
  title: "Answers by link",
  enabled: "Answer by link, with no account",
  enabledHint: "Whoever opens the list in WhatsApp taps their name and answers.",
  off: "Off",
  notAnInvite:
    "That is a list's link. Open it in a browser and sign in there, or ask for the group's invite.",
  people_one: "{{count}} person answers by link",
  people_other: "{{count}} people answer by link",
  nobody: "Nobody has answered by link yet.",
  how: {
    picked: "Picked the name by link",
    added: "Came in by link",
    sent: "Uses a personal link",
  },
  sentOnly: "Has a personal link",
  ending: {
    title: "Make {{name}} a player again?",
    action: "Make a player",
    personal_one:
      "The personal link sent to {{names}} will stop working. An admin can send another from Members.",
    personal_other:
      "The personal links sent to {{count}} people ({{names}}) will stop working. An admin can send others from Members.",
    pay: "Payment links that this admin sent will stop working.",
  },
  lapsed: {
    own: "Their personal link has ended",
    title: "They need another personal link",
    text: "Whoever sent the last is no longer an admin.",
    send: "Send",
    sendLabel: "Send {{name}} a personal link",
  },
  replace: {
    open: "Replace the link of {{when}}",
    title: "Replace the list's link?",
    text: "The link that is already in WhatsApp stops working. The answers stay.",
    action: "Replace the link",
    done: "Link replaced. Share the list again.",
  },
  send: "Send a personal link",
  personalText:
    "{{name}}, this is your link to {{group}}. Tap it each week to say whether you are going, with nothing to install. It is yours alone, so do not pass it on: {{link}}",
  free: {
    open: "Free the name",
    title: "Free the name {{name}}?",
    text: "Whoever answers for it now no longer can, and the personal link stops working. The answers stay.",
    done: "The name is free.",
  },
  charge: "Ask",
  chargeLabel: "Ask {{name}} to pay, on WhatsApp",
  chargeText:
    "{{name}}, you owe {{group}} {{amount}}. The Pix is at this link, which is yours alone: {{link}}",
  chargeAll: "Ask all {{count}} in one message",
  chargeAllText: "💰 *{{group}}*\nStill to pay:",
  endPayLinks: "End the payment links",
  payLinksEnded: "The payment links of {{name}} no longer work.",
  call: {
    silent: "Call the silent",
    silentText: "⚽ *{{when}}*\nYet to answer: {{names}}.\n\nAre you going? {{link}}",
    promoted: "Tell who got in",
    promotedText:
      "⚽ *{{when}}*\nA place opened! Off the waitlist: {{names}}.\n\nSay that you saw this: {{link}}",
  },
  refusals: {
    name_taken: "Someone has that name.",
    too_many_names: "Too many names came in by link today.",
  },
  commands: {
    setListLinks: "Turn answers by link on or off",
    replaceListLink: "Replace the list's link",
    makeAnswerLink: "Make a personal link",
    makePayLink: "Make a payment link",
    endPayLinks: "End the payment links",
    freeName: "Free the name",
  },
};
