import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll } from 'vitest';
import { createMediaStore } from '../../../src/media/mediaStore.js';
import { storeMedia } from '../../../src/services/media.js';
import { createAssignment } from '../../../src/services/office/assignments.js';
import { addFloorPlan } from '../../../src/services/office/floorPlans.js';
import { createOrganisation } from '../../../src/services/office/organisations.js';
import { importTemplate } from '../../../src/services/office/templates.js';
import { createUser } from '../../../src/services/office/users.js';
import { createTestDatabase } from '../../support/createTestDatabase.js';
import { createJpeg, insertRow } from '../../support/fixtures.js';
import { createImage, createTemporaryDirectory, writeTemporaryFile } from './files.js';

export const PASSWORD = 'correct horse battery';
export const TEMPLATE = {
  name: 'Fire safety',
  fields: [
    { key: 'element', label: 'Element', type: 'choice', options: ['Door', 'Wall'], required: true },
    { key: 'gap', label: 'Gap (mm)', type: 'number' },
    { key: 'defects', label: 'Defects', type: 'multichoice', options: ['Closer', 'Seals'] },
    { key: 'isEscapeRoute', label: 'Escape route?', type: 'boolean' },
    { key: 'fixBy', label: 'Fix by', type: 'date' },
    { key: 'action', label: 'Action', type: 'text' },
  ],
};

export const createEmail = () => `inspector-${randomUUID()}@example.com`;

async function createOffice({ pool, databaseUrl }) {
  const mediaDirectory = await createTemporaryDirectory();
  const context = { pool, mediaStore: createMediaStore(mediaDirectory) };
  const { id: organisationId } = await createOrganisation(context, { name: 'Northgate Surveys' });
  const addUser = (name = 'Demo Colleague') =>
    createUser(context, { organisationId, email: createEmail(), name, password: PASSWORD });
  const user = await addUser('Demo Inspector');
  const { id: templateId } = await importTemplate(context, { organisationId, template: TEMPLATE });
  const addAssignment = (overrides) =>
    createAssignment(context, {
      assigneeEmail: user.email,
      templateId,
      site: 'Harbour Point',
      building: 'Building B',
      ...overrides,
    });
  const { id: assignmentId } = await addAssignment();
  const query = async (sql, ...values) => (await pool.query(sql, values)).rows;
  let observationCount = 0;

  async function storePhoto(content, uploaderId = user.id) {
    content ??= await createJpeg();
    const file = { organisationId, uploaderId, directory: 'photos', extension: 'jpg', content };
    return storeMedia(context, file);
  }

  return {
    context,
    databaseUrl,
    mediaDirectory,
    organisationId,
    user,
    templateId,
    assignmentId,
    query,
    addUser,
    addAssignment,
    storePhoto,

    async addPlan({ level = 'Level 1', width = 900, height = 600, rectangles } = {}) {
      const bytes = await createImage({ width, height, rectangles }).png().toBuffer();
      const filePath = await writeTemporaryFile('plan.png', bytes);
      return addFloorPlan(context, { assignmentId, level, filePath });
    },

    addObservation: (row) =>
      insertRow(pool, 'observations', {
        assignment_id: assignmentId,
        number: (observationCount += 1),
        author_id: user.id,
        title: 'Fire door does not close',
        severity: 'high',
        template_id: templateId,
        template_version: 1,
        ...row,
      }),

    addPhoto: async (observation, { content, author_id = user.id, ...row } = {}) =>
      insertRow(pool, 'photos', {
        observation_id: observation.id,
        author_id,
        media_key: await storePhoto(content, author_id),
        width_px: 64,
        height_px: 64,
        ...row,
      }),

    addSession: (row) =>
      insertRow(pool, 'sessions', {
        token_hash: randomUUID(),
        user_id: user.id,
        expires_at: '2999-01-01T00:00:00Z',
        ...row,
      }),
  };
}

/**
 * Gives the test file a temporary database. The returned function creates an organisation in it,
 * with one user, template and assignment.
 */
export function setUpOfficeFactory() {
  let database;
  beforeAll(async () => {
    database = await createTestDatabase();
  });
  afterAll(() => database.drop());
  return () => createOffice(database);
}
