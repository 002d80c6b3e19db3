// PLACEHOLDER: its owner replaces this file.
export const OwnDebts: (props: object) => React.ReactNode = () => null;
