// PLACEHOLDER: its owner replaces this file.
export const RosterActions: (props: { groupId: string }) => React.ReactNode = () => null;
