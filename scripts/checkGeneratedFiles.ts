// Regenerates the committed generated files and fails when that changes any of them.
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';

const GENERATORS = {
  'generate:api': ['server/openapi.json', 'packages/api-client/src/**/*.ts'],
  'generate:catalogue': ['apps/mobile/src/i18n/locales/uz-Cyrl/catalogue.json'],
  'generate:migrations': ['apps/mobile/src/database/migrations/**/*.{sql,json}'],
};

function readFiles(patterns: string[]): string {
  const paths = globSync(patterns).sort();
  return JSON.stringify(paths.map((path) => [path, readFileSync(path, 'utf8')]));
}

for (const [script, patterns] of Object.entries(GENERATORS)) {
  const previousContent = readFiles(patterns);
  execFileSync('npm', ['run', '--silent', script], { stdio: ['ignore', 'ignore', 'inherit'] });
  if (readFiles(patterns) !== previousContent) {
    console.error(`${patterns.join(', ')} were stale: commit the result of npm run ${script}.`);
    process.exitCode = 1;
  }
}
