export const pt = {
  offline: "Sem conexão",
  unsent: "{{count}} para enviar",
  failed_one: "{{count}} não aceito",
  failed_other: "{{count}} não aceitos",
  title: "Envios",
  offlineText:
    "Pode continuar usando. Tudo fica guardado no aparelho e segue quando o sinal voltar.",
  expired: "Acesso vencido",
  expiredText:
    "Toque em Entrar de novo, no alto da tela. O que você fez está guardado e segue depois.",
  onlineOnly: {
    idle: "Esta aba não guarda nada offline",
    saving: "Salvando…",
    unsaved_one: "{{count}} alteração não salva. Não feche a aba",
    unsaved_other: "{{count}} alterações não salvas. Não feche a aba",
    text: "Esta aba não consegue guardar dados, como acontece na navegação anônima. O que não foi enviado se perde se ela for fechada.",
  },
  appOutdated: "App desatualizado",
  appOutdatedText: "Atualize o app para voltar a enviar. O que você fizer fica guardado.",
  update: "Atualizar",
  serverOutdated: "Servidor desatualizado",
  serverOutdatedText:
    "O servidor ainda não tem esta versão. O que você fizer fica guardado e segue depois.",
  wentBack:
    "O servidor voltou a uma cópia antiga. Reenviamos seus check-ins, pagamentos e partidas. Confira o resto.",
  understood: "Entendi",
  allSent: "Tudo enviado.",
  failedTitle: "Não aceitos",
  waitingTitle: "Aguardando envio",
  more: "e mais {{count}}",
  retryAll: "Tentar todos de novo",
  discard: "Descartar",
  discardAll: "Descartar todos",
  discardQuestion: "Descartar {{count}} alterações de vez?",
  sendNow: "Enviar agora",
  saveFailed: "Não deu para salvar no aparelho. Libere espaço e mantenha o app aberto até enviar.",
  refusals: {
    invalid: "Algum dado não foi aceito. Confira e tente de novo.",
    not_found: "Isso não existe mais.",
    already_exists: "Isso já foi criado.",
    not_allowed: "Você não tem permissão para isso.",
    too_many_links:
      "Esta conta tentou muitos links errados. O app tenta de novo sozinho em {{minutes}} min.",
    too_much_today:
      "Esta conta chegou ao limite de {{limit}} registros novos por dia. Tente de novo em {{hours}} h.",
    failed: "O servidor não conseguiu fazer isso.",
  },
  commands: {},
};

export const en: typeof pt = {
  offline: "Offline",
  unsent: "{{count}} unsent",
  failed_one: "{{count}} failed",
  failed_other: "{{count}} failed",
  title: "Outbox",
  offlineText: "Carry on. Everything is kept on this device and goes out when the signal is back.",
  expired: "Sign-in expired",
  expiredText:
    "Tap Sign in again, at the top of the screen. What you did is kept, and goes out then.",
  onlineOnly: {
    idle: "This tab keeps nothing offline",
    saving: "Saving…",
    unsaved_one: "{{count}} change not saved. Keep this tab open",
    unsaved_other: "{{count}} changes not saved. Keep this tab open",
    text: "This tab cannot store data, as happens in private browsing. Whatever is not sent is lost if it is closed.",
  },
  appOutdated: "App out of date",
  appOutdatedText: "Update the app to send again. What you do is kept.",
  update: "Update",
  serverOutdated: "Server out of date",
  serverOutdatedText: "The server does not have this version yet. What you do is kept for later.",
  wentBack:
    "The server went back to an old copy. We sent your check-ins, payments and matches again. Check the rest.",
  understood: "Got it",
  allSent: "Everything is sent.",
  failedTitle: "Failed",
  waitingTitle: "Waiting to send",
  more: "and {{count}} more",
  retryAll: "Retry all",
  discard: "Discard",
  discardAll: "Discard all",
  discardQuestion: "Discard {{count}} changes for good?",
  sendNow: "Send now",
  saveFailed:
    "Could not save on this device. Free some space and keep the app open until it is sent.",
  refusals: {
    invalid: "Something in this was not accepted. Check it and try again.",
    not_found: "That no longer exists.",
    already_exists: "That was already created.",
    not_allowed: "You are not allowed to do that.",
    too_many_links:
      "This account has tried too many wrong links. The app tries again by itself in {{minutes}} min.",
    too_much_today:
      "This account has reached the limit of {{limit}} new records a day. Try again in {{hours}} h.",
    failed: "The server could not do that.",
  },
  commands: {},
};
