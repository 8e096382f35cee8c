import { screen } from '@testing-library/react-native';
import { openAssignment, renderAssignment } from '../support/assignmentSteps.js';
import { pressButton, typeText } from '../support/controls.js';
import { renderNewForm, saveAndSync, TITLE_LABEL, waitForDraft } from '../support/formSteps.js';
import { getPlanPoint } from '../support/planSteps.js';
import {
  drawStroke,
  layOutViewport,
  longPressViewport,
  tapViewport,
} from '../support/viewportSteps.js';

const GAP_FIELD = { key: 'gap', label: 'Gap', type: 'number' };

async function openGroundFloor() {
  await pressButton(/^Ground floor plan/);
  await layOutViewport();
}

async function renderPinnedForm() {
  const app = await renderAssignment();
  await openGroundFloor();
  await longPressViewport(getPlanPoint([0.25, 0.75]));
  await typeText(TITLE_LABEL, 'Loose handrail');
  return app;
}

test('restores the pin and the title of a new observation after a kill', async () => {
  const app = await renderPinnedForm();
  await waitForDraft(app, { title: 'Loose handrail' });

  await app.restart();
  await openAssignment();
  await pressButton(/^Loose handrail/);

  expect(await screen.findByLabelText(TITLE_LABEL)).toHaveDisplayValue('Loose handrail');
  expect(screen.getByText('Ground floor · bottom left')).toBeOnTheScreen();
  expect(await saveAndSync(app)).toMatchObject([
    { pinX: expect.closeTo(0.25), pinY: expect.closeTo(0.75) },
  ]);
});

test('returns to the plan after saving the draft offered at launch', async () => {
  const app = await renderPinnedForm();
  await waitForDraft(app, { title: 'Loose handrail' });
  await app.restart();

  await pressButton(/^Loose handrail/);
  await pressButton('Save observation');

  expect(await screen.findByTestId('viewport')).toBeOnTheScreen();
  expect(screen.getByText('Ground floor')).toBeOnTheScreen();
});

test('asks before leaving a form that holds only a drawing', async () => {
  await renderAssignment();
  await openGroundFloor();
  await pressButton('Draw');
  await drawStroke(getPlanPoint([0.2, 0.2]), getPlanPoint([0.3, 0.4]), getPlanPoint([0.5, 0.2]));
  await pressButton('Save');
  await screen.findByLabelText(TITLE_LABEL);

  await pressButton('Back');

  expect(screen.getByText('Keep as a draft?')).toBeOnTheScreen();
});

test('keeps the typed text while the observation is pinned on a plan', async () => {
  const app = await renderNewForm();
  await typeText(TITLE_LABEL, 'Loose handrail');

  await pressButton('Pin on a plan');
  await layOutViewport();
  await pressButton('Place pin');

  expect(await saveAndSync(app)).toMatchObject([
    { title: 'Loose handrail', floorPlanId: app.floorPlan.id },
  ]);
});

test('saves without a position when the office deleted the plan', async () => {
  const app = await renderPinnedForm();

  app.office.deleteFloorPlan(app.floorPlan.id);
  await app.syncNow();

  expect(screen.getByText('Not on a plan')).toBeOnTheScreen();
  expect(await saveAndSync(app)).toMatchObject([{ floorPlanId: null, pinX: null, pinY: null }]);
});

test('copies title, severity and answers to a similar observation on the latest template', async () => {
  const app = await renderAssignment({ fields: [GAP_FIELD] });
  const copiedContent = { title: 'Gap under door', severity: 'high', values: { gap: 12 } };
  const placement = { floorPlanId: app.floorPlan.id, pinX: 0.25, pinY: 0.25 };
  const assignmentId = app.assignment.id;
  app.office.addObservation({ assignmentId, note: 'Room 1', ...copiedContent, ...placement });
  app.office.addTemplate({ id: app.template.id, fields: [GAP_FIELD] });
  await app.syncNow();
  await openGroundFloor();
  const [x, y] = getPlanPoint([0.25, 0.25]);
  await tapViewport([x, y - 20]);

  await pressButton('Add similar');
  await pressButton('Place pin');

  const observations = await saveAndSync(app);
  expect(observations[1]).toMatchObject({ ...copiedContent, note: '', templateVersion: 2 });
});
