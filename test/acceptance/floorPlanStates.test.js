import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { BackHandler } from 'react-native';
import { findButton, pressButton, typeText } from '../support/controls.js';
import { TITLE_LABEL } from '../support/formSteps.js';
import {
  createPlanServer,
  findPin,
  getPlanPoint,
  openPlanCard,
  renderPlan,
  tapPin,
} from '../support/planSteps.js';
import { renderSignedInApp } from '../support/renderApp.js';
import { drawStroke, longPressViewport } from '../support/viewportSteps.js';

const UNAVAILABLE_MESSAGE = 'Plan not available offline. Sync when connected.';
const PIN = { number: 1, title: 'Door jams', pinX: 0.25, pinY: 0.5 };

describe('a plan that is not on the phone', () => {
  const renderCompletedAssignment = () =>
    renderSignedInApp({ server: createPlanServer({ status: 'completed' }).server });

  test('downloads when it is opened', async () => {
    await renderCompletedAssignment();

    await openPlanCard();

    expect(await screen.findByTestId('viewport')).toBeOnTheScreen();
  });

  test('shows the progress of its download', async () => {
    const app = await renderCompletedAssignment();
    app.server.switches.holdRequests({ path: '/media' });

    await openPlanCard();

    expect(await screen.findByRole('progressbar', { name: 'Plan download' })).toBeOnTheScreen();
  });

  test('shows the offline message, and opens once the phone reconnects', async () => {
    const app = await renderCompletedAssignment();
    await app.goOffline();
    await openPlanCard();
    await screen.findByText(UNAVAILABLE_MESSAGE);

    await app.goOnline();

    expect(await screen.findByTestId('viewport')).toBeOnTheScreen();
  });

  test('shows the offline message after a failed download, and opens on "Try again"', async () => {
    const app = await renderCompletedAssignment();
    app.server.switches.addFault('serverError', { path: '/media' });
    await openPlanCard();
    await screen.findByText(UNAVAILABLE_MESSAGE);
    app.server.switches.clearFaults();

    await pressButton('Try again');

    expect(await screen.findByTestId('viewport')).toBeOnTheScreen();
  });
});

test('shows the offline message instead of a blank plan when its file cannot be read', async () => {
  const app = await renderPlan();
  await app.goOffline();

  fireEvent(screen.getByTestId('viewport').findByType(Image), 'error');

  expect(await screen.findByText(UNAVAILABLE_MESSAGE)).toBeOnTheScreen();
});

test('opens a plan on "Try again" after its image failed to load once', async () => {
  await renderPlan();
  fireEvent(screen.getByTestId('viewport').findByType(Image), 'error');

  await pressButton('Try again');

  expect(await screen.findByTestId('viewport')).toBeOnTheScreen();
});

test('explains that the office removed the open plan', async () => {
  const app = await renderPlan();

  app.office.deleteFloorPlan(app.floorPlans[0].id);
  await app.syncNow();

  expect(await screen.findByText('This plan was removed')).toBeOnTheScreen();
});

test('explains that the office removed the assignment of the open plan', async () => {
  const app = await renderPlan();

  app.office.deleteAssignment(app.assignmentId);
  await app.syncNow();

  expect(await screen.findByText('No longer on your list')).toBeOnTheScreen();
});

test('lets a former assignee finish a draft but not start an observation', async () => {
  const app = await renderPlan();
  await longPressViewport(getPlanPoint([0.5, 0.5]));
  await typeText(TITLE_LABEL, 'Door jams');
  await pressButton('Back');
  await pressButton('Keep draft');

  const colleague = app.office.addUser({ email: 'colleague@example.com' });
  app.office.updateAssignment(app.assignmentId, { assigneeId: colleague.id });
  await app.syncNow();

  expect(await screen.findByText('No longer assigned to you')).toBeOnTheScreen();
  expect(await findButton('Draft pin, Door jams')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Pin|Draw)$/ })).toBeNull();
});

describe('the plan of a completed assignment', () => {
  test('starts no observation', async () => {
    await renderPlan({ status: 'completed' });

    await longPressViewport(getPlanPoint([0.5, 0.5]));

    expect(await findButton('0 on plan')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Pin|Draw)$/ })).toBeNull();
  });

  test('offers only to view a pin', async () => {
    await renderPlan({ status: 'completed', pins: [PIN] });

    await tapPin(await findPin(1));

    expect(await findButton('View')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Edit|Add similar)$/ })).toBeNull();
  });
});

describe('the system back button', () => {
  let addEventListener;

  // React Navigation registers its listener when the app mounts.
  beforeEach(() => {
    addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  });
  afterEach(() => addEventListener.mockRestore());

  const pressSystemBack = () => act(async () => addEventListener.mock.lastCall[1]());

  test('closes the preview and stays on the plan', async () => {
    await renderPlan({ pins: [PIN] });
    await tapPin(await findPin(1));
    await findButton('Edit');

    await pressSystemBack();

    expect(await findButton('1 on plan')).toBeOnTheScreen();
  });

  test('cancels placing a pin and stays on the plan', async () => {
    await renderPlan();
    await pressButton('Pin');

    await pressSystemBack();

    expect(await findButton('0 on plan')).toBeOnTheScreen();
  });

  test('asks before it discards strokes', async () => {
    await renderPlan();
    await pressButton('Draw');
    await drawStroke(getPlanPoint([0.2, 0.2]), getPlanPoint([0.4, 0.4]));

    await pressSystemBack();

    expect(await screen.findByText('Discard this drawing?')).toBeOnTheScreen();
  });
});

test("leaves the plan with the header's Back while a preview is open", async () => {
  await renderPlan({ pins: [PIN] });
  await tapPin(await findPin(1));
  await findButton('Edit');

  await pressButton('Back');

  expect(await findButton(/^Level 1 plan/)).toBeOnTheScreen();
});
