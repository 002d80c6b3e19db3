// PLACEHOLDER: its owner replaces this file.
export const PlanSettings: (props: object) => React.ReactNode = () => null;
