export const MAX_LIST_LENGTH = 20_000;
export const MAX_LIST_PEOPLE = 200;
export const MAX_NAME_LENGTH = 60;
