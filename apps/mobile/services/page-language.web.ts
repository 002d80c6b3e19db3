/** Screen readers and the browser's offer to translate both go by the page's language. */
export function announceLanguage(language: string): void {
  document.documentElement.lang = language === "pt" ? "pt-BR" : language;
}
