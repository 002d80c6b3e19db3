// PLACEHOLDER: its owner replaces this file.
export const ListActions: (props: { groupId: string; sessionId: string }) => React.ReactNode = () =>
  null;
