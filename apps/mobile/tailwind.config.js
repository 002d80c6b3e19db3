const palette = require("./palette.json");

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: { relative: true, files: ["./{app,component,services}/**/*.tsx", "!./**/*.test.tsx"] },
  presets: [require("nativewind/preset")],
  // There is one palette; "class" stops NativeWind from following the system's dark mode.
  darkMode: "class",
  theme: { colors: { transparent: "transparent", ...palette } },
};
