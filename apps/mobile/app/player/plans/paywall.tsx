// PLACEHOLDER: its owner replaces this file.
export const PaywallScreen: (props: object) => React.ReactNode = () => null;
