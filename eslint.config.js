const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** A layer may import only the layers that follow it. */
const LAYERS = ['screens', 'components', 'hooks', 'contexts', 'store', 'services', 'domain'];

const TOOLING_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '**/bench/**', '**/scripts/**'],
  message: 'The app must build without dev/, test/, bench/ and scripts/.',
};
const FRAMEWORK_IMPORTS = {
  group: ['react', 'react-*', 'expo', 'expo-*', 'zustand'],
  message: 'domain/ is pure TypeScript.',
};

const HERMES_SYNTAX = [
  {
    selector:
      'MemberExpression[property.name=/^((get|set)(FullYear|Month|Date|Day|Hours|Minutes|Seconds)|getTimezoneOffset|to(Date|Time)String|toLocale.*String)$/]',
    message: 'On Hermes, Date keeps the device zone from start-up. Use domain/time.',
  },
  {
    selector: 'NewExpression[callee.name="Date"][arguments.length>1]',
    message: 'On Hermes, the local Date constructor keeps the device zone from start-up.',
  },
  {
    selector: 'MemberExpression[property.name="formatToParts"], Property[key.name="timeZoneName"]',
    message: 'Hermes on iOS returns wrong parts and truncated offset names.',
  },
  {
    selector: 'NewExpression[callee.object.name="Intl"] Property[key.name="calendar"]',
    message: 'The offset lookup must not depend on a calendar.',
  },
  {
    selector:
      'MemberExpression[property.name=/^(toSorted|DisplayNames|Segmenter|supportedValuesOf)$/], Identifier[name="Temporal"]',
    message: 'Hermes does not implement this API.',
  },
  {
    selector: 'MemberExpression[property.name="localeCompare"]',
    message: 'On Hermes, localeCompare constructs a collator per call.',
  },
  {
    selector: 'CallExpression[callee.name="setInterval"]',
    message: 'setInterval drifts. Subscribe to the Clock service.',
  },
  {
    selector: 'Literal[value="web"], Property[key.name="web"]',
    message: 'Browser workarounds belong in dev/.',
  },
];
const INTL_SYNTAX = {
  selector: 'Identifier[name="Intl"]',
  message: 'Only domain/time/intlOffset.ts calls Intl.',
};
const SYSTEM_TIME_SYNTAX = {
  selector:
    'MemberExpression[object.name="Date"][property.name="now"], NewExpression[callee.name="Date"][arguments.length=0]',
  message: 'Only the Clock service reads the system time.',
};

function restrictSyntax(files, restrictions) {
  return { files, rules: { 'no-restricted-syntax': ['error', ...HERMES_SYNTAX, ...restrictions] } };
}

function restrictImports(files, patterns) {
  const options = { patterns: [TOOLING_IMPORTS, ...patterns] };
  return { files, rules: { 'no-restricted-imports': ['error', options] } };
}

function restrictLayerImports(layer) {
  const upperLayers = {
    group: ['navigation', ...LAYERS.slice(0, LAYERS.indexOf(layer))].map((name) => `**/${name}/**`),
    message: `Imports point one way: ${LAYERS.join(' > ')}.`,
  };
  const patterns = layer === 'domain' ? [upperLayers, FRAMEWORK_IMPORTS] : [upperLayers];
  return restrictImports([`app/${layer}/**`], patterns);
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/']),
  expoConfig,
  { rules: { curly: ['error', 'multi-line'] } },
  {
    files: ['index.ts', '{app,bench,dev,plugins,scripts}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  restrictImports(['index.ts', 'app/**'], []),
  ...LAYERS.slice(1).map(restrictLayerImports),
  restrictSyntax(['index.ts', 'app/**'], [INTL_SYNTAX, SYSTEM_TIME_SYNTAX]),
  restrictSyntax(['app/domain/time/intlOffset.ts'], [SYSTEM_TIME_SYNTAX]),
  restrictSyntax(['app/services/clock.ts'], [INTL_SYNTAX]),
]);
