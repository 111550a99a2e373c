import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const CATALOG_PATH = require.resolve('@/assets/data/cities.json');
const NOW = Date.parse('2027-01-15T12:00:00Z');

/** hermes-compiler ships binaries for these platforms only. */
const HERMESC_BINARY = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
}[`${process.platform}-${process.arch}`];

const testWithHermesc = HERMESC_BINARY ? test : test.skip;

function compileToBytecode(source) {
  const packageDirectory = path.dirname(require.resolve('hermes-compiler/package.json'));
  const hermescPath = path.join(packageDirectory, 'hermesc', HERMESC_BINARY);
  return execFileSync(hermescPath, ['-O', '-w', '-emit-binary', '-'], {
    input: source,
    maxBuffer: Infinity,
  });
}

beforeEach(() => {
  jest.resetModules();
});

afterEach(() => {
  jest.restoreAllMocks();
});

test('importing the search modules does not load the catalog', () => {
  jest.requireActual('@/app/domain/search/catalog');
  jest.requireActual('@/app/domain/search/highlight');
  jest.requireActual('@/app/domain/search/searchCities');
  jest.requireActual('@/app/domain/search/suggestCities');

  expect(CATALOG_PATH in require.cache).toBe(false);
});

test('the first query loads the catalog', () => {
  jest.requireActual('@/app/domain/search/searchCities').searchCities('tok', NOW);

  expect(CATALOG_PATH in require.cache).toBe(true);
});

test('a text query constructs no date formatter', () => {
  const constructorSpy = jest.spyOn(Intl, 'DateTimeFormat');

  jest.requireActual('@/app/domain/search/searchCities').searchCities('utc', NOW);

  expect(constructorSpy).not.toHaveBeenCalled();
});

testWithHermesc('the catalog compiles to under 4 MB of Hermes bytecode', () => {
  const bytecode = compileToBytecode(`module.exports = ${readFileSync(CATALOG_PATH, 'utf8')};`);

  expect(bytecode.length).toBeLessThan(4_000_000);
});
