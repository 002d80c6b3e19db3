// PLACEHOLDER: its owner replaces this file.
export const Onboarding: (props: object) => React.ReactNode = () => null;
