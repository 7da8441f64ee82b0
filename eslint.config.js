const expo = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");

/** Each folder of src, with the folders that it may import. */
const LAYERS = {
  Lamps: [],
  Storage: ["Lamps"],
  Bluetooth: ["Lamps"],
  Platform: ["Lamps"],
  Simulator: ["Bluetooth", "Storage", "Lamps"],
  Commands: ["Bluetooth", "Storage", "Lamps"],
  Providers: ["Commands", "Bluetooth", "Lamps"],
  Components: ["Providers", "Platform", "Commands", "Bluetooth", "Lamps"],
  Pages: ["Components", "Providers", "Platform", "Commands", "Bluetooth", "Lamps", "Simulator"],
};

const zones = [
  ...Object.entries(LAYERS).map(([folder, allowed]) => ({
    target: `./src/${folder}`,
    from: "./src",
    except: [folder, ...allowed].map((name) => `./${name}`),
  })),
  { target: "./src/Pages/!(Street)/**", from: "./src/Simulator" },
  { target: "./src/!(Assembly|Bluetooth)/**", from: "./src/Bluetooth/Ble" },
];

// Node and Chromium have these, so no test would notice. Newer built-ins are left out of tsconfig's lib.
const NOT_ON_HERMES = [
  "crypto",
  "Buffer",
  "window",
  "document",
  "navigator",
  "localStorage",
  "FinalizationRegistry",
  "SharedArrayBuffer",
  "Atomics",
  "WebAssembly",
];

module.exports = defineConfig([
  { ignores: ["dist", "android", "ios", ".expo", "test-results"] },
  expo,
  {
    rules: {
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { zones }],
    },
  },
  { files: ["**/*.{ts,tsx}"], rules: { "@typescript-eslint/no-explicit-any": "error" } },
  {
    files: ["src/**/*.{ts,tsx}"],
    rules: {
      "no-console": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    ignores: ["**/*.web.ts"],
    rules: {
      "no-restricted-globals": [
        "error",
        ...NOT_ON_HERMES.map((name) => ({ name, message: "A phone does not have it." })),
        ...["fetch", "XMLHttpRequest", "WebSocket"].map((name) => ({
          name,
          message: "The app uses no network.",
        })),
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "MemberExpression[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]",
          message: "Hermes has only Intl.Collator, DateTimeFormat and NumberFormat.",
        },
      ],
    },
  },
  {
    files: ["src/{Lamps,Storage,Commands,Simulator,Bluetooth}/**"],
    ignores: ["src/Bluetooth/Ble/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          paths: ["zustand"],
          patterns: [{ regex: "^@?(react|expo)", message: "This folder is plain TypeScript." }],
        },
      ],
    },
  },
  { files: ["*.js", "{scripts,Plugins}/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
]);
