// Fails when an exported phone bundle holds development code or a test login, or exceeds its size budget.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const MAX_BUNDLE_BYTES = 7 * 1_048_576;
// The app shares the rules in server/src/shared/ with the server.
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|e2e|test|server(?!\/src\/shared\/))\//;
const TEST_LOGIN_PATTERN = /(alex|lia|sam|noor|priya|jordan)@example\.com/;

const [outputDirectory] = process.argv.slice(2);

for (const platform of ['ios', 'android']) {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const bundlePath = path.join(
    directory,
    readdirSync(directory).find((name) => name.endsWith('.hbc')),
  );
  const bundle = readFileSync(bundlePath);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));

  assert.ok(sources.includes('/src/App.tsx'), `${platform} source map does not list /src/App.tsx`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
    `${platform} bundle holds development code`,
  );
  assert.ok(!TEST_LOGIN_PATTERN.test(bundle.toString('latin1')), `${platform} bundle holds a test login`);
  assert.ok(
    bundle.length <= MAX_BUNDLE_BYTES,
    `${platform} bundle has ${bundle.length} bytes, limit is ${MAX_BUNDLE_BYTES}`,
  );
  console.log(`${platform} bundle: ${bundle.length} bytes`);
}
