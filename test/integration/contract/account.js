import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertProblem, CREATED_AT } from './createContractFixture.js';

const PATH = '/account/deletion-requests';

export function defineAccountTests(createFixture) {
  test('answers 404 before any deletion request', async () => {
    const { client } = await createFixture();

    assertProblem(await client.get(PATH), 404, 'deletion_request_not_found');
  });

  test('records a deletion request as sent', async () => {
    const { client, user } = await createFixture();

    const { body } = await client.post(PATH, { id: randomUUID(), requestedAt: CREATED_AT });

    assert.deepEqual([body.userId, body.status, body.requestedAt], [user.id, 'sent', CREATED_AT]);
  });

  test('answers a repeated request with its current status', async () => {
    const { client, office, user } = await createFixture();
    const request = { id: randomUUID() };
    await client.post(PATH, request);
    await office.setDeletionRequestStatus(user.id, 'received');

    assert.equal((await client.post(PATH, request)).body.status, 'received');
  });

  test("refuses the id of another user's request", async () => {
    const { client, colleague, signIn } = await createFixture();
    const request = { id: randomUUID() };
    await (await signIn(colleague)).post(PATH, request);

    assertProblem(await client.post(PATH, request), 409, 'id_conflict');
  });

  test('refuses to sync an erased account', async () => {
    const { client, office, user } = await createFixture();
    await office.eraseAccount(user.id);

    assertProblem(await client.get('/sync/pull'), 403, 'account_erased');
  });

  test('tells an erased account that its request is done', async () => {
    const { client, office, user } = await createFixture();
    await client.post(PATH, { id: randomUUID() });
    await office.eraseAccount(user.id);

    assert.equal((await client.get(PATH)).body.status, 'done');
  });
}
