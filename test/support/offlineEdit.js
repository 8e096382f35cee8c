import { renderAssignment } from './assignmentSteps.js';
import { pressButton } from './controls.js';
import { openSavedForm, saveForm } from './formSteps.js';

export const EDITED_TITLE = 'Edited offline';

/** Resolves on the Assignments tab, offline, with an unsynced edit of observation 1. */
export async function renderOfflineEdit() {
  const app = await renderAssignment({ status: 'in_progress', observations: [{}] });
  await app.goOffline();
  await openSavedForm();
  await saveForm(EDITED_TITLE);
  await pressButton('Back');
  return { ...app, observation: app.observations[0] };
}

export const listLocalTitles = ({ device }) =>
  device.sqlite.selectAll('SELECT title FROM observations').map(({ title }) => title);

export const listServerTitles = ({ office }) => office.listObservations().map(({ title }) => title);
