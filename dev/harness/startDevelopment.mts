// Usage: startDevelopment [--lan]. Runs the API, Metro and the admin console until one exits.
// An ES module, because concurrently does not load as CommonJS.
import { concurrently } from 'concurrently';

import { findServerPython, readDevEnvironment, ROOT_DIRECTORY } from './prerequisites';

const isLan = process.argv.includes('--lan');
const { API_PORT = '8000', METRO_PORT = '8081', ADMIN_PORT = '5173' } = readDevEnvironment();

const processes = [
  {
    name: 'api',
    address: `http://127.0.0.1:${API_PORT}`,
    command: `"${findServerPython()}" -m dev.server ${isLan ? '--lan' : ''}`,
  },
  {
    name: 'app',
    address: `http://localhost:${METRO_PORT} (Metro; open it in a browser for the preview)`,
    command: `npm exec -w dev/mobile -- expo start --dev-client --port ${METRO_PORT} ${isLan ? '--lan' : '--localhost'}`,
  },
  {
    name: 'admin',
    address: `http://127.0.0.1:${ADMIN_PORT}`,
    command: `npm exec -w dev/admin -- vite --host 127.0.0.1 --port ${ADMIN_PORT} --strictPort`,
  },
];

for (const { name, address } of processes) {
  console.log(`${name.padEnd(6)}${address}`);
}

concurrently(
  processes.map(({ name, command }) => ({
    name,
    command,
    env: { API_PORT, VITE_API_PORT: API_PORT },
  })),
  { cwd: ROOT_DIRECTORY, prefix: 'name', killOthersOn: ['success', 'failure'] },
).result.catch(() => {
  process.exitCode = 1;
});
