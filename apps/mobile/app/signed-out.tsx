// PLACEHOLDER: its owner replaces this file.
export const SignedOut: (props: object) => React.ReactNode = () => null;
