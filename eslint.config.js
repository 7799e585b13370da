import js from "@eslint/js";
import importPlugin from "eslint-plugin-import";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import reactNative from "eslint-plugin-react-native";
import globals from "globals";

const screens = ["./mobile/components", "./mobile/navigation"];
const device = ["./mobile/services", "./mobile/api"];

/** Imports run one way: components → hooks → services and api → core, and publisher → core. */
const LAYERS = [
  { target: "./core", from: ["./mobile", "./publisher"] },
  { target: "./publisher", from: "./mobile" },
  { target: "./mobile", from: "./publisher" },
  { target: device, from: ["./mobile/hooks", ...screens] },
  { target: "./mobile/hooks", from: screens },
  { target: screens, from: device, message: "Reach the device through a hook." },
];

const MISSING_FROM_HERMES = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  ...["PluralRules", "RelativeTimeFormat", "ListFormat", "Segmenter"].map(property => ({ object: "Intl", property })),
  { object: "StyleSheet", property: "absoluteFillObject" },
].map(rule => ({ ...rule, message: "Phones do not have it." }));

export default [
  { ignores: ["**/dist/", ".cache/", "**/.expo/", "coverage/", "android/", "ios/", "mobile/assets/campus/"] },
  js.configs.recommended,
  {
    plugins: { import: importPlugin },
    languageOptions: { ecmaVersion: "latest", parserOptions: { ecmaFeatures: { jsx: true } } },
    linterOptions: { reportUnusedDisableDirectives: "error" },
    rules: {
      eqeqeq: "error",
      "prefer-const": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "import/no-duplicates": "error",
      "import/no-restricted-paths": ["error", { zones: LAYERS }],
    },
  },
  { ignores: ["core/**", "mobile/**"], languageOptions: { globals: globals.node } },
  { files: ["__tests__/**"], languageOptions: { globals: globals.jest } },
  { files: ["flows/**", "bench/**", "**/*.web.js"], languageOptions: { globals: globals.browser } },
  {
    files: ["core/**", "mobile/**"],
    rules: { "no-console": "error", "no-restricted-properties": ["error", ...MISSING_FROM_HERMES] },
  },
  {
    files: ["core/**"],
    rules: {
      "no-restricted-imports": ["error", { patterns: ["node:*", "react", "react-*", "expo", "expo-*", "@react-*"] }],
      "no-restricted-syntax": [
        "error",
        {
          selector: "MemberExpression[object.name='Date'][property.name='now']",
          message: "Take the time as an argument.",
        },
        { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: "Take the time as an argument." },
      ],
    },
  },
  {
    files: ["mobile/**", "__tests__/**", "bench/**"],
    plugins: { react, "react-hooks": reactHooks },
    settings: { react: { version: "detect" } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs["jsx-runtime"].rules,
      ...reactHooks.configs.recommended.rules,
      "react/prop-types": "off",
    },
  },
  {
    files: ["mobile/**"],
    plugins: { "react-native": reactNative },
    languageOptions: {
      globals: {
        ...globals["shared-node-browser"],
        ...{ process: "readonly", require: "readonly", __DEV__: "readonly" },
        ...{ requestAnimationFrame: "readonly", cancelAnimationFrame: "readonly" },
      },
    },
    rules: {
      "react-native/no-unused-styles": "error",
      "react-native/no-inline-styles": "error",
      "react-native/no-color-literals": "error",
      "react-native/no-raw-text": ["error", { skip: ["Words", "Strong", "Heading"] }],
    },
  },
];
