// PLACEHOLDER: its owner replaces this file.
export const GroupChatPane: (props: { groupId: string }) => React.ReactNode = () => null;
