import { createServer } from 'node:http';
import { networkInterfaces } from 'node:os';
import { closeServer, listen } from '../server/httpServer.js';
import { readPort } from './environment.js';
import { SetupError } from './SetupError.js';

const listIpv4Addresses = () =>
  Object.values(networkInterfaces())
    .flat()
    .filter(({ family }) => family === 'IPv4')
    .map(({ address }) => address);

async function readFreePort(name, defaultPort, host) {
  const port = readPort(name, defaultPort);
  const httpServer = createServer();
  try {
    await listen(httpServer, { host, port });
  } catch (error) {
    throw new SetupError(
      `Cannot listen on port ${port}: ${error.code}.`,
      `Stop the program that uses it, or set ${name} to another port.`,
    );
  }
  await closeServer(httpServer);
  return port;
}

/** The sign-in redirect URIs of a development build, of the browser preview and of Expo Go. */
function listRedirectUris(previewPort, addresses) {
  return [
    'floornote://auth',
    `http://localhost:${previewPort}/auth`,
    ...addresses.map((address) => `exp://${address}:${previewPort}/--/auth`),
  ];
}

/** Where the API and Metro listen: on every interface, so that a phone can connect, by default. */
export async function resolveAddresses() {
  const isLocalOnly = process.argv.includes('--localhost');
  const host = isLocalOnly ? '127.0.0.1' : '0.0.0.0';
  const previewPort = await readFreePort('DEV_PREVIEW_PORT', 8081, host);
  return {
    isLocalOnly,
    host,
    previewPort,
    previewUrl: `http://localhost:${previewPort}`,
    apiPort: await readFreePort('DEV_API_PORT', 4000, host),
    redirectUris: listRedirectUris(previewPort, listIpv4Addresses()),
  };
}
