import { ESLint } from 'eslint';

import eslintConfig from '@/eslint.config';

import { PROJECT_ROOT } from './support';

const LAYERS = ['screens', 'components', 'hooks', 'contexts', 'store', 'services', 'domain'];
const LAYER_PAIRS = LAYERS.flatMap((upperLayer, index) =>
  LAYERS.slice(index + 1).map((lowerLayer) => ({ upperLayer, lowerLayer })),
);

// ESLint loads a config file with import(), which Jest does not support, so it gets the object.
const eslint = new ESLint({
  cwd: PROJECT_ROOT,
  overrideConfigFile: true,
  overrideConfig: eslintConfig,
  ruleFilter: ({ ruleId }) => ruleId.startsWith('no-restricted-'),
});

async function listViolatedRules(filePath, code) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return [...new Set(messages.map((message) => message.ruleId))];
}

describe('APIs that are missing or wrong on a phone', () => {
  // This file may call Intl, so each Intl row is rejected by a restriction of its own.
  const filePath = 'app/domain/time/intlOffset.ts';

  test.each([
    'date.getFullYear()',
    'date.getMonth()',
    'date.getDate()',
    'date.getDay()',
    'date.getHours()',
    'date.getMinutes()',
    'date.getSeconds()',
    'date.setHours(0)',
    'date.getTimezoneOffset()',
    'date.toDateString()',
    'date.toTimeString()',
    'date.toLocaleString()',
    'date.toLocaleTimeString()',
    'new Date(2027, 0, 13)',
    'formatter.formatToParts(0)',
    'new Intl.DateTimeFormat("en-US", { timeZoneName: "longOffset" })',
    'new Intl.DateTimeFormat("en-US", { calendar: "gregory" })',
    'new Intl.DisplayNames("en", { type: "region" })',
    'new Intl.Segmenter()',
    'Intl.supportedValuesOf("timeZone")',
    'Temporal.Now.instant()',
    'zones.toSorted()',
    'label.localeCompare(otherLabel)',
    'setInterval(emitTick, 1000)',
    'Platform.OS === "web"',
    'Platform.select({ web: 1 })',
  ])('rejects %s', async (code) => {
    expect(await listViolatedRules(filePath, code)).toEqual(['no-restricted-syntax']);
  });

  test('accepts the UTC getters of Date', async () => {
    expect(await listViolatedRules(filePath, 'new Date(instant).getUTCHours()')).toEqual([]);
  });
});

describe.each([
  { code: 'Date.now()', ownerPath: 'app/services/clock.ts' },
  { code: 'new Date()', ownerPath: 'app/services/clock.ts' },
  { code: 'new Intl.DateTimeFormat("en-US")', ownerPath: 'app/domain/time/intlOffset.ts' },
])('$code', ({ code, ownerPath }) => {
  test(`is accepted in ${ownerPath}`, async () => {
    expect(await listViolatedRules(ownerPath, code)).toEqual([]);
  });

  test('is rejected in another module', async () => {
    expect(await listViolatedRules('app/hooks/module.ts', code)).toEqual(['no-restricted-syntax']);
  });
});

describe('imports', () => {
  test.each(LAYER_PAIRS)(
    '$upperLayer may import $lowerLayer',
    async ({ upperLayer, lowerLayer }) => {
      const code = `import '@/app/${lowerLayer}/module';`;
      expect(await listViolatedRules(`app/${upperLayer}/module.ts`, code)).toEqual([]);
    },
  );

  test.each([
    ...LAYER_PAIRS.map(({ upperLayer, lowerLayer }) => [
      `app/${lowerLayer}/module.ts`,
      `@/app/${upperLayer}/module`,
    ]),
    ['app/domain/module.ts', '../store/appStore'],
    ['app/components/module.ts', '@/app/navigation/routes'],
    ['app/domain/module.ts', 'react'],
    ['app/domain/module.ts', 'react-native'],
    ['app/domain/module.ts', 'expo-localization'],
    ['app/screens/module.ts', '@/dev/scenarios'],
    ['app/services/module.ts', '@/test/fakes/FakeClock'],
    ['app/App.tsx', '@/test/fakes/FakeClock'],
    ['index.ts', './dev/scenarios'],
  ])('%s may not import %s', async (filePath, specifier) => {
    const code = `import '${specifier}';`;
    expect(await listViolatedRules(filePath, code)).toEqual(['no-restricted-imports']);
  });
});
