// PLACEHOLDER: its owner replaces this file.
export const KeepersScreen: (props: object) => React.ReactNode = () => null;
