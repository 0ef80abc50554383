import js from "@eslint/js";
import { createTypeScriptImportResolver } from "eslint-import-resolver-typescript";
import { importX } from "eslint-plugin-import-x";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig } from "eslint/config";
import typescript from "typescript-eslint";

const TEST_FILES = ["test/**", "**/tests/**", "**/*.test.{ts,tsx}"];
const UNTYPED_FILES = [...TEST_FILES, "**/*.{js,cjs,mjs}", "*.config.ts", "bench/peer/**"];

/** A backend domain imports only the domains before it. */
const BACKEND_DOMAINS = [
  "common",
  "auth",
  "subscriptions",
  "institutions",
  "credentials",
  "statements",
  "connectors",
  "accounts",
  "groups",
  "categories",
  "transactions",
  "receipts",
  "notifications",
  "sync",
  "insights",
  "budgets",
  "offers",
  "exports",
  "support",
  "service",
];

const domainOrderZones = BACKEND_DOMAINS.map((domain, index) => ({
  target: `backend/src/${domain}`,
  from: "backend/src",
  except: BACKEND_DOMAINS.slice(0, index + 1).map((earlierDomain) => `./${earlierDomain}`),
  message: "A domain imports only the domains before it in BACKEND_DOMAINS.",
}));

const boundaryZones = [
  {
    target: ["apps", "backend", "packages"],
    from: ["dev", "test", "bench"],
    message: "The product must build without dev/, test/ and bench/.",
  },
  {
    target: ["apps", "packages"],
    from: "backend",
    message: "The app and the shared packages reach the backend only through its API.",
  },
  {
    target: ["backend", "packages"],
    from: "apps",
    message: "The backend and the shared packages must build without the app.",
  },
  {
    target: "apps/mobile/!(platform)/**",
    from: "apps/mobile/platform",
    message: "Only apps/mobile/index.ts imports platform/. Use the injected service.",
  },
];

const WORKER_FILES = ["backend/src/worker*.ts", "backend/src/*/worker/**", "backend/src/cli/**"];

const apiZone = {
  target: "backend/src",
  from: WORKER_FILES,
  message: "The worker's code can open credentials, so the API must not import it.",
};

/** A later block replaces a rule's options, so each block lists the common zones again. */
function createPathRule(...extraZones) {
  const zones = [...boundaryZones, ...domainOrderZones, ...extraZones];
  return ["error", { basePath: import.meta.dirname, zones }];
}

export default defineConfig(
  { ignores: ["**/dist/", "**/.expo/", "dev/.state/", "test-results/", "playwright-report/"] },
  js.configs.recommended,
  typescript.configs.recommendedTypeChecked,
  {
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    plugins: { "import-x": importX },
    settings: {
      "import-x/extensions": [".ts", ".tsx"],
      "import-x/resolver-next": [
        createTypeScriptImportResolver({
          alias: {
            "@": [`${import.meta.dirname}/apps/mobile`],
            "@test": [`${import.meta.dirname}/test/support`],
          },
        }),
      ],
    },
    rules: {
      eqeqeq: "error",
      "no-nested-ternary": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      "import-x/no-cycle": ["error", { ignoreExternal: true }],
    },
  },
  {
    files: ["apps/**", "backend/**", "packages/**"],
    ignores: TEST_FILES,
    rules: {
      "import-x/no-restricted-paths": createPathRule(),
      "no-restricted-syntax": [
        "error",
        {
          selector: "Identifier[name=/^(__DEV__|NODE_ENV)$/], Literal[value='NODE_ENV']",
          message: "Entry points inject what differs between environments.",
        },
      ],
    },
  },
  {
    files: ["backend/src/**"],
    ignores: [...TEST_FILES, ...WORKER_FILES],
    rules: {
      "no-console": "error",
      "import-x/no-restricted-paths": createPathRule(apiZone),
    },
  },
  { files: ["apps/mobile/**", "dev/app/**"], extends: [reactHooks.configs.flat.recommended] },
  { files: UNTYPED_FILES, extends: [typescript.configs.disableTypeChecked] },
);
