// PLACEHOLDER: its owner replaces this file.
export const FinancePane: (props: { groupId: string }) => React.ReactNode = () => null;
