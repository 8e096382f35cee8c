import { encodePlanImage } from '../../floorPlans/encodePlanImage.js';
import { formatCount, SEVERITIES, SEVERITY_LABELS } from '../formatting.js';
import { createNoticeRow, createTextRows, drawFramed, drawPin } from './components.js';
import { drawShapes, hasPin, toPagePoint } from './drawing.js';
import { createSpacer } from './PageFlow.js';
import { drawLine, measureText } from './text.js';
import { SEVERITY_STYLES, TEXT_STYLES, TONES } from './theme.js';

const PIN_DIAMETER = 16;
const DENSE_PIN_DIAMETER = 11;
const DENSE_PIN_COUNT = 60;
// Leaves room for a pin whose tip is on the plan's top edge.
const PLAN_TOP_GAP = 20;

function createLegendRow(flow, observations) {
  const { document } = flow;
  const style = TEXT_STYLES.bodySecondary;
  return {
    height: style.lineHeight,
    draw(y) {
      const total = formatCount(observations.length, 'observation');
      drawLine(document, `Floor plan · ${total}`, style, { x: flow.left, y });
      let right = flow.right;
      for (const severity of SEVERITIES.toReversed()) {
        const count = observations.filter((other) => other.severity === severity).length;
        const text = `${SEVERITY_LABELS[severity]} ${count}`;
        drawLine(document, text, style, { x: right, y, align: 'right' });
        right -= measureText(document, text, style) + 8;
        document.circle(right, y + style.lineHeight / 2, 3.5).fill(SEVERITY_STYLES[severity].fill);
        right -= 18;
      }
    },
  };
}

function getPlanFrame(flow, { width, height }) {
  const scale = Math.min(flow.width / width, flow.remainingHeight / height);
  return {
    x: flow.left + (flow.width - width * scale) / 2,
    y: flow.y,
    width: width * scale,
    height: height * scale,
  };
}

/** Adds a page with the plan, its drawings and its pins. `overview` is null if the file is missing. */
export async function drawPlanPage(flow, { floorPlan, overview, observations }) {
  const { document } = flow;
  flow.addPage(floorPlan.widthPx > floorPlan.heightPx ? 'landscape' : 'portrait');
  document.outline.addItem(floorPlan.levelLabel);
  flow.drawRows([
    ...createTextRows(flow, floorPlan.levelLabel, TEXT_STYLES.heading),
    createLegendRow(flow, observations),
    createSpacer(PLAN_TOP_GAP),
  ]);
  if (!overview) {
    flow.drawRows([createNoticeRow(flow, 'Floor plan file missing', TONES.warning)]);
    return;
  }

  const frame = getPlanFrame(flow, overview.info);
  const { bytes } = await encodePlanImage(overview);
  drawFramed(document, frame, () => document.image(bytes, frame.x, frame.y, frame));
  for (const { drawing } of observations) drawShapes(document, drawing, { frame, lineWidth: 1.5 });
  const diameter = observations.length > DENSE_PIN_COUNT ? DENSE_PIN_DIAMETER : PIN_DIAMETER;
  for (const observation of observations.filter(hasPin)) {
    const tip = toPagePoint([observation.pinX, observation.pinY], frame);
    drawPin(document, observation, { ...tip, diameter });
  }
}
