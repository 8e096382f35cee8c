import { getButton } from './controls.js';

/** The seeded assignment that is in progress, with three plans and seven observations. */
export const SITE_NAME = 'Harbour Point Offices';

/** From the Assignments tab. `siteName` matches as a prefix. */
export function openAssignment(page, siteName = SITE_NAME) {
  return getButton(page, new RegExp(`^${siteName}`)).tap();
}

/** Opens the form of an observation from the Assignments tab. */
export async function openObservation(page, siteName, number) {
  await openAssignment(page, siteName);
  await getButton(page, new RegExp(`^Observation ${number},`)).tap();
}
