import { renderPage } from './html.js';
import { createHtmlResponse, createRedirectResponse } from './responses.js';
import { FAULT_LABELS } from './switches.js';

export const SWITCHES_PATH = '/switches';
const MAX_LATENCY_MS = 60_000;

function renderSwitches(switches) {
  const [activeFault = 'none'] = switches.listFaultTypes();
  const faultInputs = Object.entries({ none: 'No fault', ...FAULT_LABELS }).map(
    ([type, label]) =>
      `<label><input type="radio" name="fault" value="${type}"
        ${type === activeFault ? 'checked' : ''}>${label}</label>`,
  );
  return renderPage(
    'In-memory server',
    `<form method="post">
       ${faultInputs.join('')}
       <label>Latency in ms <input type="number" name="latencyMs" min="0" max="${MAX_LATENCY_MS}"
         value="${switches.latencyMs}"></label>
       <button>Apply</button>
     </form>`,
  );
}

/** GET shows the form. POST takes its fields, `fault` and `latencyMs`. */
export function handleSwitchesRequest(switches, { method, body }) {
  if (method === 'GET') return createHtmlResponse(renderSwitches(switches));

  const { fault = 'none' } = body;
  const latencyMs = Number(body.latencyMs ?? 0);
  const isKnownFault = fault === 'none' || Object.hasOwn(FAULT_LABELS, fault);
  if (!isKnownFault || !(latencyMs >= 0 && latencyMs <= MAX_LATENCY_MS)) {
    const rule = `fault must be none or one of ${Object.keys(FAULT_LABELS).join(', ')}, and latencyMs between 0 and ${MAX_LATENCY_MS}`;
    return createHtmlResponse(renderPage('Invalid switches', `<p>${rule}.</p>`), 400);
  }
  switches.latencyMs = latencyMs;
  switches.clearFaults();
  if (fault !== 'none') switches.addFault(fault);
  return createRedirectResponse(SWITCHES_PATH);
}
