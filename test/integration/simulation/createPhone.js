import { createHash, randomUUID } from 'node:crypto';
import { setImmediate, setTimeout } from 'node:timers/promises';
import { createTestDevice } from '../../support/createTestDevice.js';
import { startHeadlessApp } from '../../support/startHeadlessApp.js';
import { createFaultyNetwork } from './createFaultyNetwork.js';

// Far more than a schedule's records need. Reaching it means that the engine is in a loop.
const MAX_HOP_COUNT = 2000;

/** Issues the sign-in code directly, because checking a password is slow by design. */
async function issueSignInCode(pool, user) {
  const [code, codeVerifier] = [randomUUID(), randomUUID()];
  const hash = (text) => createHash('sha256').update(text).digest();
  await pool.query(
    `INSERT INTO authorization_codes (code_hash, user_id, code_challenge, expires_at)
     VALUES ($1, $2, $3, now() + interval '1 minute')`,
    [hash(code), user.id, hash(codeVerifier).toString('base64url')],
  );
  return { code, codeVerifier };
}

/** A device that runs the real app, without screens, behind a network that the schedule controls. */
export async function createPhone({ server, user, name }) {
  const network = createFaultyNetwork(server);
  const authorize = () => issueSignInCode(server.pool, user);
  const device = createTestDevice({
    server: { apiUrl: server.apiUrl, authorize, ...network.transports },
  });
  const phone = { name, user, device, network, app: await startHeadlessApp(device) };

  /** Lets the app run until it waits for the network. A pull yields to a timer between pages. */
  async function runUntilBlocked() {
    await setImmediate();
    if (phone.app.sync.getState().phase === 'pulling') await setTimeout(0);
  }

  /** Resolves to false if nothing was in transit. */
  async function moveOneHop(messageIndex = 0) {
    await runUntilBlocked();
    const message = network.pickMessage(messageIndex);
    if (message) await network.moveOneHop(message);
    return Boolean(message);
  }

  async function finishRequests() {
    for (let hopCount = 0; await moveOneHop(); hopCount += 1) {
      if (hopCount > MAX_HOP_COUNT) throw new Error(`${name} does not stop sending requests`);
    }
  }

  /** Does what the app does after a save, and what the inspector does when asked to sign in. */
  async function startSync() {
    const { status, isExpired } = phone.app.session.getState();
    if (status !== 'signedIn' || isExpired) await phone.app.session.signIn();
    phone.app.sync.requestSync();
  }

  function kill() {
    device.restart();
    phone.app.stop();
  }

  async function launch() {
    device.sqlite.interceptStatements();
    phone.app = await startHeadlessApp(device);
  }

  function dispose() {
    phone.app.stop();
    device.dispose();
  }

  const operations = { runUntilBlocked, moveOneHop, finishRequests, startSync };
  return Object.assign(phone, operations, { kill, launch, dispose });
}
