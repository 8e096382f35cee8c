import { screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { findButton, findHeading, getButton, pressButton, typeText } from '../support/controls.js';
import { saveForm, TITLE_LABEL } from '../support/formSteps.js';
import {
  findPin,
  getPinTip,
  getPlanPoint,
  getSyncedObservation,
  renderPlan,
  tapPin,
} from '../support/planSteps.js';
import {
  expectSamePoint,
  getImageFrame,
  layOutViewport,
  longPressViewport,
  performViewportAction,
  pinchViewport,
  tapViewport,
} from '../support/viewportSteps.js';

jest.mock('expo-haptics');

const DOOR_PIN = { number: 1, title: 'Door jams', severity: 'high', pinX: 0.25, pinY: 0.5 };
const ROOM_FIELD = { key: 'room', label: 'Room', type: 'text', required: true };

const queryPins = () => screen.queryAllByRole('button', { name: /^Pin \d/ });

test('acceptance check 3: a long-press and Save put pin 1 at the pressed point', async () => {
  await renderPlan({ fields: [ROOM_FIELD] });

  await longPressViewport([120, 350]);
  await typeText('Room, required', '1.03');
  await saveForm('Door jams');

  expectSamePoint(getPinTip(await findPin(1)), [120, 350]);
});

test('gives haptic feedback when a pin is placed', async () => {
  await renderPlan();
  impactAsync.mockClear();

  await longPressViewport([120, 350]);

  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test('ignores a long-press beside the plan', async () => {
  await renderPlan();

  await longPressViewport([120, getImageFrame().y - 10]);

  expect(getButton('0 on plan')).toBeOnTheScreen();
});

test('places a pin without gestures, with the move action and the crosshair', async () => {
  const app = await renderPlan();
  const { x, width } = getImageFrame();

  await pressButton('Pin');
  performViewportAction('moveRight');
  await waitFor(() => expect(getImageFrame().x).toBe(x - 60));
  await pressButton('Place pin');
  await saveForm('Door jams');

  expect(await getSyncedObservation(app)).toMatchObject({
    pinX: expect.closeTo(0.5 + 60 / width, 4),
    pinY: 0.5,
  });
});

test('opens the form of a tapped pin through its preview', async () => {
  await renderPlan({ pins: [DOOR_PIN] });

  await tapPin(await findPin(1));
  await pressButton('Edit');

  expect(await screen.findByLabelText(TITLE_LABEL)).toHaveDisplayValue('Door jams');
});

test('previews a pin that a screen reader activates', async () => {
  await renderPlan({ pins: [DOOR_PIN] });

  await waitFor(() => expect(queryPins()).toHaveLength(1));
  queryPins()[0].props.onAccessibilityAction({ nativeEvent: { actionName: 'activate' } });

  expect(await findHeading('Door jams')).toBeOnTheScreen();
});

test('closes the preview on a tap beside the pins', async () => {
  await renderPlan({ pins: [DOOR_PIN] });
  await tapPin(await findPin(1));
  await findHeading('Door jams');

  await tapViewport(getPlanPoint([0.9, 0.1]));

  expect(screen.queryByRole('heading', { name: 'Door jams' })).toBeNull();
});

test('records a similar finding in four touches without typing', async () => {
  const app = await renderPlan({ pins: [DOOR_PIN] });

  await tapPin(await findPin(1));
  await pressButton('Add similar');
  await longPressViewport(getPlanPoint([0.75, 0.25]));
  await saveForm();

  expect(await getSyncedObservation(app, 2)).toMatchObject({
    title: 'Door jams',
    severity: 'high',
    pinX: 0.75,
    pinY: 0.25,
  });
});

test('reaches a pin that another pin covers', async () => {
  await renderPlan({ pins: [DOOR_PIN, { ...DOOR_PIN, number: 2, title: 'Seal is torn' }] });

  await tapPin(await findPin(2));
  await pressButton(/^Observation 1, Door jams/);

  expect(await findHeading('Door jams')).toBeOnTheScreen();
});

test('zooms into a large group of pins', async () => {
  const pins = Array.from({ length: 7 }, (_, index) => ({ ...DOOR_PIN, number: index + 1 }));
  await renderPlan({ pins });
  const fittedWidth = getImageFrame().width;

  await tapPin(await findPin(7));

  await waitFor(() => expect(getImageFrame().width).toBeGreaterThan(2 * fittedWidth));
});

test('jumps from the list to a pin that is off the screen', async () => {
  await renderPlan({ pins: [{ ...DOOR_PIN, pinX: 0.02 }] });
  const center = getPlanPoint([0.5, 0.5]);
  await pinchViewport(6);
  await waitFor(() => expect(queryPins()).toHaveLength(0));

  await pressButton('1 on plan');
  await pressButton(/^Observation 1, Door jams/);

  const pin = await findPin(1);
  await waitFor(() => expectSamePoint(getPinTip(pin), center));
});

test('shows a kept draft as a pin that reopens it', async () => {
  await renderPlan();
  await longPressViewport([120, 350]);
  await typeText(TITLE_LABEL, 'Door jams');
  await pressButton('Back');
  await pressButton('Keep draft');

  await tapPin(await findButton('Draft pin, Door jams'));

  expect(await screen.findByLabelText(TITLE_LABEL)).toHaveDisplayValue('Door jams');
});

test('shows only the pins of the selected level', async () => {
  await renderPlan({ pins: [DOOR_PIN] });
  await findPin(1);

  await pressButton(/Change level$/);
  await pressButton(/^Level 2/, 'radio');
  await layOutViewport();

  expect(screen.getByRole('img', { name: 'Plan of Level 2' })).toBeOnTheScreen();
  expect(queryPins()).toHaveLength(0);
});

test('removes a previewed pin that the office deletes', async () => {
  const app = await renderPlan({ pins: [DOOR_PIN] });
  await tapPin(await findPin(1));
  await findHeading('Door jams');

  app.office.deleteObservation(app.observations[0].id);
  await app.syncNow();

  expect(await findButton('0 on plan')).toBeOnTheScreen();
});
