import { describe, expect, it } from 'vitest';
import { editRecord } from './support/fixtures.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

/** Runs `statements`, whose $1 is the assignment's id, each followed by a pull. Returns the last. */
async function pullAfter({ client, assignment }, ...statements) {
  let changes = await client.pull();
  for (const sql of statements) {
    await server.query(sql, assignment.id);
    changes = await client.pull({ since: changes.pulledAt });
  }
  return changes;
}

const TEMPLATE_ID = '(SELECT template_id FROM assignments WHERE id = $1)';
const INSERT_TEMPLATE = `INSERT INTO templates (id, version, organisation_id, name, fields)
  SELECT template_id, 2, organisation_id, 'Second', :fields FROM assignments WHERE id = $1`;
const insertTemplate = (fields) =>
  INSERT_TEMPLATE.replace(':fields', `'${JSON.stringify(fields)}'`);
const TEXT_FIELD = { key: 'room', label: 'Room', type: 'text' };

describe('plain SQL reaches a pull', () => {
  it.each([
    ['assignments', 'site_name', 'id', 'assignments', 'siteName'],
    ['floor_plans', 'level_label', 'assignment_id', 'floorPlans', 'levelLabel'],
    ['observations', 'title', 'assignment_id', 'observations', 'title'],
  ])('as an update of %s', async (table, column, keyColumn, collection, property) => {
    const sql = `UPDATE ${table} SET ${column} = 'Office' WHERE ${keyColumn} = $1`;
    const changes = await pullAfter(await server.createInspectorWithWork(), sql);
    expect(changes[collection]).toMatchObject([{ [property]: 'Office' }]);
  });

  describe.each([
    ['DELETE', (table) => `DELETE FROM ${table}`],
    ['deleted_at', (table) => `UPDATE ${table} SET deleted_at = now()`],
  ])('as a deletion by %s', (_, deleteFrom) => {
    it.each([
      ['assignments', 'id', ['assignment']],
      ['floor_plans', 'assignment_id', ['floorPlan']],
      ['observations', 'assignment_id', ['observation', 'photo']],
      ['photos', 'assignment_id', ['photo']],
    ])('from %s', async (table, keyColumn, expectedTypes) => {
      const sql = `${deleteFrom(table)} WHERE ${keyColumn} = $1`;
      const { deletions } = await pullAfter(await server.createInspectorWithWork(), sql);
      expect(deletions.map(({ type }) => type).sort()).toEqual(expectedTypes);
    });

    it('from floor_plans, which keeps the observations without a position', async () => {
      const sql = `${deleteFrom('floor_plans')} WHERE assignment_id = $1`;
      const { observations } = await pullAfter(await server.createInspectorWithWork(), sql);
      expect(observations).toMatchObject([{ floorPlanId: null, pinX: null, pinY: null }]);
    });

    it('from templates', async () => {
      const { client, assignment } = await server.createInspector();
      await server.query('DELETE FROM assignments WHERE id = $1', assignment.id);
      const { pulledAt } = await client.pull();

      await server.query(`${deleteFrom('templates')} WHERE id = $1`, assignment.templateId);

      expect((await client.pull({ since: pulledAt })).deletions).toEqual([
        { type: 'template', id: assignment.templateId, reason: 'deleted' },
      ]);
    });
  });

  it('as a new template version, with omitted field properties filled in', async () => {
    const { templates } = await pullAfter(
      await server.createInspector(),
      insertTemplate([TEXT_FIELD]),
    );
    expect(templates).toMatchObject([{ version: 2, fields: [{ required: false, options: null }] }]);
  });

  it.each([
    ['assignments', 'id'],
    ['observations', 'assignment_id'],
  ])('as cleared deleted_at in %s, with the children', async (table, keyColumn) => {
    const changes = await pullAfter(
      await server.createInspectorWithWork(),
      `UPDATE ${table} SET deleted_at = now() WHERE ${keyColumn} = $1`,
      `UPDATE ${table} SET deleted_at = NULL WHERE ${keyColumn} = $1`,
    );
    expect(changes).toMatchObject({ observations: [{}], photos: [{}], deletions: [] });
  });
});

it('orders an office edit after an edit from a phone whose clock is ahead', async () => {
  const inspector = await server.createInspectorWithWork();
  await inspector.client.pushObservation(
    editRecord(inspector.observation, { updatedAt: '2999-01-01T00:00:00.000Z' }),
  );

  const changes = await pullAfter(
    inspector,
    "UPDATE observations SET note = 'Office' WHERE assignment_id = $1",
  );

  expect(changes.observations[0].updatedAt).toBe('2999-01-01T00:00:00.001Z');
});

it('keeps a revision of an observation whose assignment is removed', async () => {
  const { assignment, observation } = await server.createInspectorWithWork();
  await server.query('DELETE FROM assignments WHERE id = $1', assignment.id);
  expect(await server.listRevisions(observation)).toEqual([
    { reason: 'deleted', title: observation.title },
  ]);
});

describe('the database refuses', () => {
  const updateObservation = (assignments) =>
    `UPDATE observations SET ${assignments} WHERE assignment_id = $1`;

  it.each([
    'templates',
    'assignments',
    'floor_plans',
    'observations',
    'photos',
    'users',
    'organisations',
  ])('TRUNCATE %s', async (table) => {
    await expect(server.query(`TRUNCATE ${table} CASCADE`)).rejects.toThrow('use DELETE');
  });

  it.each([
    [
      'a change to a template version',
      `UPDATE templates SET fields = '[]' WHERE id = ${TEMPLATE_ID}`,
      'immutable',
    ],
    [
      'the deletion of a template in use',
      `UPDATE templates SET deleted_at = now() WHERE id = ${TEMPLATE_ID}`,
      'is used',
    ],
    [
      'a field of an unknown type',
      insertTemplate([{ ...TEXT_FIELD, type: 'signature' }]),
      'fields_check',
    ],
    [
      'a choice without options',
      insertTemplate([{ ...TEXT_FIELD, type: 'choice' }]),
      'fields_check',
    ],
    ['two fields with one key', insertTemplate([TEXT_FIELD, TEXT_FIELD]), 'fields_check'],
    [
      'an unknown template',
      'UPDATE assignments SET template_id = gen_random_uuid() WHERE id = $1',
      'does not exist',
    ],
    [
      "a change to a plan's image",
      "UPDATE floor_plans SET image_key = 'plans/a.png' WHERE assignment_id = $1",
      'immutable',
    ],
    ['a pin outside the plan', updateObservation('pin_x = 1.4'), 'pin_x_check'],
    ['half a pin', updateObservation('pin_y = NULL'), 'position_check'],
    ['a malformed drawing', updateObservation(`drawing = '[{"kind": "rect"}]'`), 'drawing_check'],
    [
      'a point without a coordinate',
      updateObservation(
        `drawing = '[{"kind": "path", "color": "#DC2626", "points": [[0, null]]}]'`,
      ),
      'drawing_check',
    ],
    ['a nested answer', updateObservation(`template_values = '{"room": {}}'`), 'values_check'],
    ['an infinite timestamp', updateObservation("updated_at = 'infinity'"), 'instant'],
    [
      'a photo without a file',
      'UPDATE photos SET media_key = NULL WHERE assignment_id = $1',
      'media_key_check',
    ],
  ])('%s', async (_, sql, expectedMessage) => {
    const { assignment } = await server.createInspectorWithWork();
    await expect(server.query(sql, assignment.id)).rejects.toThrow(expectedMessage);
  });

  it('an assignee of another organisation', async () => {
    const { assignment } = await server.createInspector();
    const { user } = await server.createInspector();
    await expect(server.reassign(assignment, user)).rejects.toThrow('foreign key');
  });
});
