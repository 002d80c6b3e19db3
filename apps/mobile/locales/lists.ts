export const pt = {
  refusals: { already_linked: "Este nome já foi vinculado a outra conta." },
  commands: {
    addNameOnlyMembers: "Adicionar pelo nome",
    renamePerson: "Mudar o nome",
    linkPerson: "Vincular a uma conta",
    applyPastedList: "Colar lista",
  },
  noticeKinds: {},
};

export const en: typeof pt = {
  refusals: { already_linked: "This name was already linked to another account." },
  commands: {
    addNameOnlyMembers: "Add by name",
    renamePerson: "Rename",
    linkPerson: "Link to an account",
    applyPastedList: "Paste a list",
  },
  noticeKinds: {},
};
