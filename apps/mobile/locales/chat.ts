export const pt = {
  refusals: {},
  commands: {},
  noticeKinds: {},
};

export const en: typeof pt = {
  refusals: {},
  commands: {},
  noticeKinds: {},
};
