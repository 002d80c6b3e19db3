export const pt = {
  title: "Salvar arquivo",
  text: "Se este navegador não baixar, copie o link e abra no Chrome ou no Safari. Vale por {{minutes}} minutos, para quem tiver o link.",
  download: "Baixar",
  copy: "Copiar link",
  picture: "A imagem",
  noSignal: "Neste navegador, salvar um arquivo precisa de sinal. Tente de novo quando voltar.",
  refused: "Não deu para preparar o arquivo. Abra o Pelada no Chrome ou no Safari e salve por lá.",
};

export const en: typeof pt = {
  title: "Save the file",
  text: "If this browser does not download it, copy the link and open it in Chrome or Safari. It lasts {{minutes}} minutes, for whoever has it.",
  download: "Download",
  copy: "Copy link",
  picture: "The picture",
  noSignal: "In this browser, saving a file needs a signal. Try again when it is back.",
  refused: "Could not prepare the file. Open Pelada in Chrome or Safari and save it there.",
};
