export const pt = {};

export const en: typeof pt = {};
