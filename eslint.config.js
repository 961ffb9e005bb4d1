const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");

/** What each folder of src/ may import besides itself. */
const BASE = ["types", "utils"];
const LEAVES = [...BASE, "theme", "i18n"];
const LAYERS = {
  types: [],
  utils: ["types"],
  theme: [],
  i18n: BASE,
  engine: BASE,
  platform: [...BASE, "theme"],
  services: [...LEAVES, "engine"],
  store: [...LEAVES, "services"],
  hooks: [...LEAVES, "engine", "services", "store"],
  components: [...LEAVES, "engine", "services", "store", "hooks"],
};

const zones = [
  ...Object.entries(LAYERS).map(([layer, allowed]) => ({
    target: `./src/${layer}`,
    from: "./src",
    except: [layer, ...allowed].map((name) => `./${name}`),
  })),
  { target: "./src", from: "./app" },
  {
    target: ["./app", "./dev/*/**"],
    from: "./src/platform",
    message: "Only the two entries import the platform.",
  },
  {
    target: ["./app", "./src", "./index.tsx"],
    from: ["./dev", "./test"],
    message: "This would ship.",
  },
];

const offline = (name) => ({ name, message: "Sullam has no network code." });
const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket", "EventSource"];
const NETWORK_METHODS = [
  ...NETWORK_GLOBALS,
  "sendBeacon",
  "openURL",
  "downloadFileAsync",
  "createDownloadTask",
  "createUploadTask",
  "upload",
];
const NEVER_SHIPPED = {
  regex: "^(axios|expo/fetch|expo-(network|updates)|https?|net|node:.*)$",
  message: "Sullam has no network or Node code.",
};
const NOT_IN_NODE = {
  regex: "^(react|@react|expo|@expo|zustand)",
  message: "The engine and the services also run in Node.",
};

module.exports = defineConfig([
  { ignores: ["**/dist", "**/.expo", "android", "ios", "test-results"] },
  expo,
  {
    rules: {
      "import/no-restricted-paths": ["error", { zones }],
      "import/no-cycle": ["error", { ignoreExternal: true }],
    },
  },
  {
    files: ["index.tsx", "app/**", "src/**"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "no-console": "error",
      "no-restricted-globals": ["error", ...NETWORK_GLOBALS.map(offline)],
      "no-restricted-properties": [
        "error",
        ...NETWORK_METHODS.map((property) => ({
          property,
          message: offline().message,
        })),
      ],
      "no-restricted-imports": ["error", { patterns: [NEVER_SHIPPED] }],
    },
  },
  {
    files: ["src/{engine,services,utils}/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [NEVER_SHIPPED, NOT_IN_NODE] },
      ],
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
]);
