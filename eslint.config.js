import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const TESTS = ["**/*.{test,spec}.{ts,tsx}"];
const OUTSIDE_ANY_TSCONFIG = [
  ...TESTS,
  "**/*.{js,cjs,mjs}",
  "**/*.config.ts",
  "apps/mobile/testing/**/*.{ts,tsx}",
];

export default defineConfig(
  globalIgnores(["**/{dist,.cache,.data,.demo,.expo,test-results}/", "apps/mobile/{android,ios}/"]),
  js.configs.recommended,
  typescript.configs.strictTypeChecked,
  {
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    linterOptions: { reportUnusedDisableDirectives: "error" },
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      "@typescript-eslint/no-confusing-void-expression": ["error", { ignoreArrowShorthand: true }],
      "@typescript-eslint/no-misused-promises": [
        "error",
        { checksVoidReturn: { attributes: false } },
      ],
      // Hermes has no Intl.Segmenter, which the rule would have us use on strings.
      "@typescript-eslint/no-misused-spread": "off",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      // Fastify's plugins and handlers, and implementations of async interfaces, often await nothing.
      "@typescript-eslint/require-await": "off",
      "@typescript-eslint/restrict-template-expressions": [
        "error",
        { allowAny: false, allowNullish: false, allowRegExp: false },
      ],
    },
  },
  {
    files: OUTSIDE_ANY_TSCONFIG,
    extends: [typescript.configs.disableTypeChecked],
    languageOptions: { globals: globals.node },
  },
  {
    files: TESTS,
    rules: { "@typescript-eslint/no-non-null-assertion": "off" },
  },
  {
    // Metro, Babel, Tailwind and Jest load CommonJS, and a Jest mock's factory cannot import.
    files: [
      "**/*.cjs",
      "apps/mobile/**/*.js",
      "apps/mobile/**/*.test.{ts,tsx}",
      "apps/mobile/testing/**/*.{ts,tsx}",
    ],
    languageOptions: { globals: globals.jest },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["packages/core/src/**/*.ts"],
    ignores: TESTS,
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: [
            "MemberExpression[object.name=/^(Date|DateTime)$/][property.name='now']",
            "NewExpression[callee.name='Date'][arguments.length=0]",
            "CallExpression[callee.object.name='DateTime'][callee.property.name=/^(local|utc)$/][arguments.length=0]",
          ].join(),
          message: "Core has no clock: take the time as an argument.",
        },
        {
          selector: "MemberExpression[object.name='Math'][property.name='random']",
          message: "Core has no randomness: take the random values as an argument.",
        },
        {
          selector: [
            "MemberExpression[property.name=/^[gs]et(FullYear|Month|Date|Day|Hours|Minutes|TimezoneOffset)$/]",
            "MemberExpression[property.name=/^(toLocale(Date|Time)?String|to(Date|Time)String|toLocal|DateTimeFormat)$/]",
            "NewExpression[callee.name='Date'][arguments.length>1]",
            "CallExpression[callee.object.name='DateTime'][callee.property.name=/^(from|local)/]:not(:has(Property[key.name='zone']))",
          ].join(),
          message: "The rules go by the group's zone, never the machine's: name the zone.",
        },
      ],
    },
  },
  {
    files: ["packages/core/src/**/*.ts", "apps/mobile/**/*.{ts,tsx}"],
    ignores: [...TESTS, "**/*.web.{ts,tsx}"],
    rules: {
      // What the types allow, and Node and browsers run, but a phone lacks.
      "no-restricted-properties": [
        "error",
        ...[
          { property: "toSorted" },
          { object: "Intl", allowProperties: ["Collator", "DateTimeFormat", "NumberFormat"] },
          { object: "crypto" },
        ].map((missing) => ({ ...missing, message: "Hermes does not have this." })),
      ],
    },
  },
  {
    files: ["apps/mobile/**/*.{ts,tsx}"],
    plugins: { "react-hooks": reactHooks },
    rules: { "react-hooks/rules-of-hooks": "error", "react-hooks/exhaustive-deps": "error" },
  },
  {
    files: ["apps/mobile/{app,component}/**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "no-restricted-globals": [
        "error",
        {
          globals: ["fetch", "XMLHttpRequest", "WebSocket"].map((name) => ({
            name,
            message: "Screens and components reach the server through the hooks in data/.",
          })),
          checkGlobalObject: true,
        },
      ],
    },
  },
);
