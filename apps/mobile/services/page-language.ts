/** Only a web page has to declare its language; see the `.web.ts` twin. */
export const announceLanguage: (language: string) => void = () => {};
