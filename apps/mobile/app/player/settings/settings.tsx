// PLACEHOLDER: its owner replaces this file.
export const SettingsScreen: (props: object) => React.ReactNode = () => null;
