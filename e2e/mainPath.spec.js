import { expect, test } from './support/fixtures.js';
import {
  getDistance,
  getPinTip,
  getPlanPoint,
  openPlan,
  saveConditionForm,
} from './support/planSteps.js';

test('records a pin offline, syncs it into PostgreSQL and shows it after a restart', async ({
  page,
  phone,
  server,
  touch,
}) => {
  const selectRows = () =>
    server.query('SELECT number, pin_x, pin_y FROM observations WHERE title = $1', [
      'Cracked sill',
    ]);
  await phone.signIn();
  await phone.waitUntilSynced();
  await phone.setOnline(false);
  await openPlan(page, 'Canal Street Clinic', 'Level 1');
  const pressedPoint = await getPlanPoint(page, 0.3, 0.6);

  await touch.longPress(pressedPoint);
  await saveConditionForm(page, 'Cracked sill');

  expect(getDistance(await getPinTip(page, 1), pressedPoint)).toBeLessThan(2);
  expect(await selectRows()).toEqual([]);

  await phone.setOnline(true);

  await expect
    .poll(selectRows)
    .toEqual([{ number: 1, pin_x: expect.closeTo(0.3), pin_y: expect.closeTo(0.6) }]);

  // Offline, so that the pin can only come from the phone's own database.
  await phone.setOnline(false);
  await phone.restart();
  await openPlan(page, 'Canal Street Clinic', 'Level 1');

  expect(getDistance(await getPinTip(page, 1), pressedPoint)).toBeLessThan(2);
});
