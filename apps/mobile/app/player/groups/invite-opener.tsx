// PLACEHOLDER: its owner replaces this file.
export const InviteOpener: (props: object) => React.ReactNode = () => null;
