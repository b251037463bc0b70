import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { TEST_PASSWORD } from '../testing/accounts';

const REPOSITORY_ROOT = join(__dirname, '../..');
const BUNDLE_DIRECTORIES = [
  'server/dist',
  'mobile/dist/_expo/static/js/android',
  'mobile/dist/_expo/static/js/ios',
];
const DEV_SOURCE_PATTERN = /^(\.{0,2}\/)*dev\//;
const DEV_ONLY_STRINGS = [TEST_PASSWORD, '@carreta.test', 'carreta-dev', 'createFake'];

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function findBundle(directory: string): string {
  const fileName = readdirSync(directory).find((name) => /\.(js|hbc)$/.test(name));
  if (fileName === undefined) {
    throw new Error(`directory "${directory}" holds no bundle; run "npm run build" first`);
  }
  return join(directory, fileName);
}

function listDevContent(bundlePath: string): string[] {
  const bundle = readFileSync(bundlePath);
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')));
  return [
    ...sources.filter((source) => DEV_SOURCE_PATTERN.test(source)),
    ...DEV_ONLY_STRINGS.filter((text) => bundle.includes(text)),
  ];
}

for (const directory of BUNDLE_DIRECTORIES) {
  const devContent = listDevContent(findBundle(join(REPOSITORY_ROOT, directory)));
  if (devContent.length > 0) {
    throw new Error(`the bundle in "${directory}" contains dev content: ${devContent.join(', ')}`);
  }
  console.log(`${directory}: nothing from dev/`);
}
