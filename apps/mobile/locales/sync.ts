export const pt = {
  saveFailed: "Não deu para salvar no aparelho. Libere espaço e mantenha o app aberto até enviar.",
  refusals: {
    invalid: "Algum dado não foi aceito. Confira e tente de novo.",
    not_found: "Isso não existe mais.",
    already_exists: "Isso já foi criado.",
    not_allowed: "Você não tem permissão para isso.",
    failed: "O servidor não conseguiu fazer isso.",
  },
  commands: {},
  noticeKinds: {},
};

export const en: typeof pt = {
  saveFailed:
    "Could not save on this device. Free some space and keep the app open until it is sent.",
  refusals: {
    invalid: "Something in this was not accepted. Check it and try again.",
    not_found: "That no longer exists.",
    already_exists: "That was already created.",
    not_allowed: "You are not allowed to do that.",
    failed: "The server could not do that.",
  },
  commands: {},
  noticeKinds: {},
};
