import { screen, waitFor } from '@testing-library/react-native';
import { createAssignmentServer, renderFixture } from './assignmentSteps.js';
import { pressButton, typeText } from './controls.js';
import { openSavedForm, TITLE_LABEL } from './formSteps.js';
import { suspendOperation } from './suspendOperation.js';

/** The detail screen of an assignment without a plan, with one observation and its `photos`. */
export function renderPhotoAssignment({ photos = [], status = 'in_progress' } = {}) {
  const fixture = createAssignmentServer({ status });
  const { office, assignment } = fixture;
  const observation = office.addObservation({ assignmentId: assignment.id });
  const serverPhotos = photos.map((fields, index) =>
    office.addPhoto({
      observationId: observation.id,
      takenAt: new Date(Date.UTC(2027, 0, 4, 9, index)).toISOString(),
      ...fields,
    }),
  );
  return renderFixture({ ...fixture, serverPhotos });
}

/** Like `renderPhotoAssignment`, but on the form of the saved observation. */
export async function renderObservationForm(options) {
  const app = await renderPhotoAssignment(options);
  await openSavedForm();
  return app;
}

/** Goes from the form of an unchanged observation to the tabs. */
export async function returnToTabs() {
  await pressButton('Back');
  await pressButton('Back');
}

/** Takes a photo from the form, and resolves once the form is back. */
export async function takePhoto() {
  await pressButton('Add photo');
  await pressButton('Take photo');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Close camera' })).toBeNull());
}

/** Resolves once the photo has a thumbnail and is no longer being processed. */
export const findPhotoTile = (ordinal = 1) =>
  screen.findByRole('button', { name: `Photo ${ordinal}` });

export async function createObservationWithPhoto(title) {
  await pressButton('Add observation');
  await typeText(TITLE_LABEL, title);
  await takePhoto();
  await pressButton('Save observation');
  await screen.findByRole('button', { name: new RegExp(`^Observation \\d+, ${title}`) });
}

/** The file that the first visible thumbnail shows, or undefined if its URI leads nowhere. */
export function getThumbnailFile(device) {
  const [thumbnail] = screen.getAllByTestId('photo-thumbnail');
  return device.disk.findByUri(thumbnail.props.source[0].uri);
}

export const suspendResize = (device) => suspendOperation(device.services.images, 'resizePhoto');
