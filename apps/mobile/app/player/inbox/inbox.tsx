// PLACEHOLDER: its owner replaces this file.
export const InboxScreen: (props: object) => React.ReactNode = () => null;
