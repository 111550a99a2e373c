import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export function resolvePackagePath(packagePath: string): string {
  return path.join(ROOT_DIRECTORY, 'node_modules', packagePath);
}

export function readPackageText(packagePath: string): string {
  return readFileSync(resolvePackagePath(packagePath), 'utf8');
}

export function readPackageJson<Value>(packagePath: string): Value {
  return JSON.parse(readPackageText(packagePath)) as Value;
}

/** Returns JSON with one property or table row per line. */
function formatJson(value: unknown): string {
  if (Array.isArray(value)) {
    const isTable = Array.isArray(value[0]);
    return isTable ? `[\n${value.map(formatJson).join(',\n')}\n]` : JSON.stringify(value);
  }
  if (typeof value !== 'object' || value === null) return JSON.stringify(value);
  const properties = Object.entries(value).map(([key, item]) => `"${key}":${formatJson(item)}`);
  return `{\n${properties.join(',\n')}\n}`;
}

export function writeDataFile(fileName: string, value: unknown): void {
  writeFileSync(path.join(ROOT_DIRECTORY, 'assets/data', fileName), `${formatJson(value)}\n`);
}
