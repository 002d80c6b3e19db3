// A closed page does no work, and shows no notification.
export {};
