// PLACEHOLDER: its owner replaces this file.
export const NoGame: (props: { groupId: string }) => React.ReactNode = () => null;
