// PLACEHOLDER: its owner replaces this file.
export const StoreTrouble: (props: object) => React.ReactNode = () => null;
