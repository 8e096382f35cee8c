import { INSPECTOR_STEPS } from './inspectorSteps.js';

async function finishSync({ phone }) {
  await phone.startSync();
  await phone.finishRequests();
}

/** Syncing, and everything that goes wrong with a phone or its network. */
export const FAULT_STEPS = {
  finishSync,
  finishAllSyncs: ({ phones }) => Promise.all(phones.map((phone) => finishSync({ phone }))),

  /** Without a fault the sync stays in transit while the next steps run. */
  async exchange({ phone }, { target, hopCount, fault }) {
    if (!phone.app.sync.getState().isSyncing) await phone.startSync();
    for (let index = 0; index < hopCount; index += 1) await phone.moveOneHop(target);
    await phone.runUntilBlocked();
    const message = phone.network.pickMessage(target);
    if (message && fault !== 'none') await phone.network.applyFault(message, fault);
  },

  /** Independent steps seldom edit the very record that is in transit. */
  async repeatEditDuringSync(world, { target, editType, hopCount }) {
    await INSPECTOR_STEPS[editType](world, { target });
    await FAULT_STEPS.exchange(world, { target, hopCount, fault: 'none' });
    await INSPECTOR_STEPS[editType](world, { target });
  },

  deliverLateRequest: ({ phone }, { target }) => phone.network.deliverLateRequest(target),

  async restart({ phone }) {
    phone.kill();
    await phone.launch();
  },

  /** Kills the app before its SQL statement number `statementCount`, often inside a transaction. */
  async restartDuringSync({ phone }, { statementCount }) {
    await phone.startSync();
    let remainingCount = statementCount;
    phone.device.sqlite.interceptStatements(() => {
      remainingCount -= 1;
      if (remainingCount === -1) phone.kill();
    });
    await phone.finishRequests();
    if (remainingCount >= 0) phone.kill();
    await phone.launch();
  },

  toggleOnline: ({ phone }) => phone.device.setOnline(!phone.app.sync.getState().isOnline),
  shiftClock: ({ phone }, { durationMs }) => phone.device.shiftClock(durationMs),
  freeStorage: ({ phone }) => phone.app.sync.freeStorage(),
  expireSessions: ({ phone, query }) =>
    query("UPDATE sessions SET expires_at = '2000-01-01' WHERE user_id = $1", [phone.user.id]),
};
