// Usage: checkPrerequisites [--chromium]. Exits with one line that names what is missing.
import {
  checkNodeVersion,
  connectToPostgres,
  findChromium,
  findServerPython,
  PrerequisiteError,
} from './prerequisites';

async function checkPrerequisites(): Promise<void> {
  checkNodeVersion();
  findServerPython();
  await (await connectToPostgres()).end();
  if (process.argv.includes('--chromium')) {
    findChromium();
  }
}

checkPrerequisites().catch((error: unknown) => {
  console.error(error instanceof PrerequisiteError ? error.message : error);
  process.exitCode = 1;
});
