import { act, screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { openAssignment } from '../support/assignmentSteps.js';
import { findButton, pressButton } from '../support/controls.js';
import { createJpegBytes } from '../support/imageFixtures.js';
import { renderApp, renderSignedInApp } from '../support/renderApp.js';
import { INCLUDING_HIDDEN, layOutViewport } from '../support/viewportSteps.js';

async function pullToRefresh(app) {
  const { refreshControl } = (await screen.findByTestId('assignment-list')).props;
  await act(() => refreshControl.props.onRefresh());
  await app.waitUntilIdle();
}

async function findDisplayedPlanUri() {
  await layOutViewport();
  const planImage = await screen.findByTestId('viewport-image', INCLUDING_HIDDEN);
  return within(planImage).UNSAFE_getByType(Image).props.source;
}

test('acceptance check 1: a new account sees the empty Assignments message', async () => {
  const app = await renderApp();

  await app.signIn();

  expect(await screen.findByText('No assignments yet.')).toBeOnTheScreen();
  expect(screen.getByText('New work appears here after sync.')).toBeOnTheScreen();
});

test('acceptance check 2: a new assignment shows as Planned after a refresh, and its plan opens offline', async () => {
  const app = await renderSignedInApp();
  const imageBytes = createJpegBytes();
  const { id: assignmentId } = app.server.office.addAssignment({ siteName: 'Harbour Point' });
  app.server.office.addFloorPlan({ assignmentId, levelLabel: 'Level 1', imageBytes });

  await pullToRefresh(app);

  expect(await findButton(/^Harbour Point/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Planned' })).toBeOnTheScreen();

  await app.goOffline();
  await app.restart();
  await openAssignment();
  await pressButton(/^Level 1 plan/);

  expect(app.device.disk.readUri(await findDisplayedPlanUri()).bytes).toEqual(imageBytes);
});
