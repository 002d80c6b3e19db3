// PLACEHOLDER: its owner replaces this file.
export const MonthChargeOffer: (props: {
  groupId: string;
  membershipId: string;
}) => React.ReactNode = () => null;
