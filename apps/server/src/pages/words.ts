import type { ApiErrorBody, Language } from "@pelada/core";

type Errors = Partial<Record<ApiErrorBody["error"], string>>;

const pt = {
  preview: { title: "Pelada", description: "Toque para abrir. Não precisa instalar nada." },
  gone: {
    heading: "Este link não vale mais",
    text: "Ele foi trocado, venceu ou veio pela metade. Peça um novo a quem mandou. Se acabou de chegar, tente de novo em instantes.",
    personal:
      "Era o seu link pessoal? Peça outro a quem organiza a pelada. Enquanto isso, responda pelo link no fim da lista, no grupo do WhatsApp.",
  },
  trouble: "Não deu certo",
  back: "Voltar",
  failed: "Algo deu errado do nosso lado. Tente de novo daqui a pouco.",
  tooOften: (minutes: number) =>
    `Muitas tentativas em pouco tempo. Tente de novo em ${minutes} min.`,
  noCookies:
    "Este navegador não guarda cookies, e sem eles não dá para lembrar de você. Abra o link no Chrome ou no Safari.",
  errors: {
    cross_site: "Este envio não saiu da nossa página, ou ela ficou velha. Volte e toque de novo.",
    invalid_request: "Faltou algum dado. Volte e tente de novo.",
    too_large: "O texto é comprido demais.",
    invalid_contact: "Digite um celular com DDD ou um e-mail.",
    channel_unavailable: "Este servidor não manda código para esse tipo de contato.",
    sender_failed: "Não conseguimos mandar o código. Tente de novo.",
    invalid_code: "O código tem 6 números.",
    wrong_code: "Código errado. Confira e tente de novo.",
    expired_code: "O código venceu. Peça outro.",
    too_many_tries: "Muitas tentativas com este código. Peça outro.",
  } as Errors,
  signIn: {
    heading: "Entrar",
    contact: { both: "Seu celular ou e-mail", sms: "Seu celular", email: "Seu e-mail" },
    send: "Receber código",
    sent: (contact: string) => `Mandamos um código para ${contact}.`,
    accountsOnly: "Hoje só estamos mandando códigos para quem já tem conta.",
    code: "Código",
    confirm: "Confirmar",
    again: "Mandar outro código",
    name: "Seu nome",
    badName: "Digite seu nome, com até 60 letras.",
  },
  pix: {
    copyAndPaste: "Pix copia e cola",
    how: "Toque e segure o código, copie e cole no app do seu banco.",
    payee: "Quem recebe",
    key: "Chave",
    qr: "QR code do Pix",
  },
};

const en: typeof pt = {
  preview: { title: "Pelada", description: "Tap to open. There is nothing to install." },
  gone: {
    heading: "This link no longer works",
    text: "It was replaced, has expired or came cut short. Ask whoever sent it for a new one. If it has only just arrived, try again in a moment.",
    personal:
      "Was it your personal link? Ask whoever runs the game for another. Meanwhile, answer by the link at the end of the list, in the WhatsApp group.",
  },
  trouble: "That did not work",
  back: "Back",
  failed: "Something went wrong on our side. Try again in a moment.",
  tooOften: (minutes) => `Too many tries in a short time. Try again in ${minutes} min.`,
  noCookies:
    "This browser keeps no cookies, so it cannot remember you. Open the link in Chrome or Safari.",
  errors: {
    cross_site: "That did not come from our page, or the page is stale. Go back and tap again.",
    invalid_request: "Something was missing. Go back and try again.",
    too_large: "That text is too long.",
    invalid_contact: "Type a mobile number with its area code, or an e-mail address.",
    channel_unavailable: "This server sends no codes to that kind of contact.",
    sender_failed: "We could not send the code. Try again.",
    invalid_code: "The code has 6 digits.",
    wrong_code: "Wrong code. Check it and try again.",
    expired_code: "The code has expired. Ask for another.",
    too_many_tries: "Too many tries with this code. Ask for another.",
  },
  signIn: {
    heading: "Sign in",
    contact: { both: "Your mobile or e-mail", sms: "Your mobile", email: "Your e-mail" },
    send: "Get a code",
    sent: (contact) => `We sent a code to ${contact}.`,
    accountsOnly: "Today we are sending codes only to those who have an account.",
    code: "Code",
    confirm: "Confirm",
    again: "Send another code",
    name: "Your name",
    badName: "Type your name, in up to 60 letters.",
  },
  pix: {
    copyAndPaste: "Pix copy and paste",
    how: "Touch and hold the code, copy it, and paste it in your bank's app.",
    payee: "Payee",
    key: "Key",
    qr: "Pix QR code",
  },
};

/** What every page shares. A page keeps its own words in its folder. */
export const WORDS = { pt, en };

export function errorText({ error, retryAfterSeconds = 60 }: ApiErrorBody, language: Language) {
  const words = WORDS[language];
  if (error === "rate_limited") return words.tooOften(Math.ceil(retryAfterSeconds / 60));
  return words.errors[error] ?? words.failed;
}
