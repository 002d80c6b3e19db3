export const pt = {
  commands: {
    grantPro: "Assinar o Pro",
  },
  refusals: {},
  noticeKinds: {},
};

export const en: typeof pt = {
  commands: {
    grantPro: "Subscribe to Pro",
  },
  refusals: {},
  noticeKinds: {},
};
