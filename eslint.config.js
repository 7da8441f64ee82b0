const expo = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");

/** The folders of src that are plain TypeScript, lowest first. */
const PLAIN_FOLDERS = [
  "Time",
  "Lamps",
  "Wording",
  "Forms",
  "Storage",
  "Edits",
  "Transfer",
  "Protocol",
  "Bluetooth",
  "Commands",
  "Simulator",
];

/** A folder may import only itself and those before it. */
const LAYERS = [...PLAIN_FOLDERS, "Platform", "Providers", "Components", "Pages"];

/** Held to the rules of src/Protocol, so that it can be copied there. */
const SECOND_PROTOCOL = "tests/support/modbus/Modbus{Protocol,Frames}.ts";

const zones = [
  ...LAYERS.map((folder, place) => ({
    target: `./src/${folder}`,
    from: "./src",
    except: LAYERS.slice(0, place + 1).map((name) => `./${name}`),
  })),
  { target: ["./src/Pages/!(Street)/**", "./src/{Providers,Components}/**"], from: "./src/Simulator" },
  { target: "./src/!(Assembly|Bluetooth)/**", from: "./src/Bluetooth/Ble" },
  { target: "./src/!(Assembly|Protocol)/**", from: "./src/Protocol/StandIn" },
  { target: SECOND_PROTOCOL, from: LAYERS.slice(LAYERS.indexOf("Bluetooth")).map((name) => `./src/${name}`) },
  { target: "./src", from: "./tools" },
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
  { files: ["src/**/*.{ts,tsx}", SECOND_PROTOCOL], rules: { "no-console": "error" } },
  {
    files: ["src/**/*.{ts,tsx}", SECOND_PROTOCOL, "tools/*/src/**/*.ts"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["src/**/*.{ts,tsx}", SECOND_PROTOCOL],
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
    files: [`src/{${PLAIN_FOLDERS}}/**`, SECOND_PROTOCOL],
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
  // A tool's packages may not be installed. Its own type check finds a wrong import.
  { files: ["tools/**"], rules: { "import/no-unresolved": "off" } },
  { files: ["*.js", "{scripts,Plugins}/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
]);
