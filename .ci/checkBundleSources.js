// Fails when a release bundle in the given export directory contains development or test code.
const assert = require('node:assert/strict');
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const DEVELOPMENT_SOURCE = /^\/(dev|test|benchmarks)\/|^\/src\/.*\.(test|stories)\.tsx?$/;

for (const platform of ['ios', 'android']) {
  const directory = path.join(process.argv[2], '_expo/static/js', platform);
  const sources = readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(directory, name), 'utf8')).sources);

  assert.ok(sources.includes('/App.tsx'), `The ${platform} source map does not list /App.tsx`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  assert.ok(
    developmentSources.length === 0,
    `The ${platform} bundle contains ${developmentSources.join(', ')}`,
  );
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
