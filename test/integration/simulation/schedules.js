import * as fc from 'fast-check';

export const PHONE_COUNT = 3;
const DAY_MS = 86_400_000;

// `phone` is an index into the phones. `target` selects a record, modulo the number of candidates.
const phone = fc.nat(PHONE_COUNT - 1);
const target = fc.nat(11);

const defineStep = (weight, type, fields = {}) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...fields }, { noNullPrototype: true }),
});

const step = fc.oneof(
  defineStep(8, 'createObservation', { phone, target }),
  defineStep(10, 'editObservation', { phone, target }),
  defineStep(3, 'deleteObservation', { phone, target }),
  defineStep(2, 'createDraft', { phone, target }),
  defineStep(1, 'saveDraft', { phone, target }),
  defineStep(6, 'addPhoto', { phone, target }),
  defineStep(3, 'markUpPhoto', { phone, target }),
  defineStep(2, 'deletePhoto', { phone, target }),
  defineStep(3, 'changeStatus', { phone, target }),

  defineStep(3, 'officeEditObservation', { target }),
  defineStep(2, 'officeDeleteObservation', { target, isHardDelete: fc.boolean() }),
  defineStep(1, 'officeDeletePhoto', { target }),
  defineStep(1, 'officeDeleteFloorPlan', { target }),
  defineStep(1, 'officeEditAssignment', { target }),
  defineStep(1, 'officeChangeStatus', { target }),
  defineStep(4, 'officeReassign', { target }),
  defineStep(1, 'officeReplaceAssignment', { target }),

  // A hop carries one request to the server, or one response back to the phone.
  defineStep(20, 'exchange', {
    phone,
    target,
    hopCount: fc.nat(7),
    fault: fc.constantFrom(
      ...['none', 'none', 'none', 'none', 'droppedRequest', 'droppedResponse', 'droppedResponse'],
      ...['timeout', 'serverError', 'unauthorized'],
    ),
  }),
  defineStep(6, 'repeatEditDuringSync', {
    phone,
    target,
    editType: fc.constantFrom('editObservation', 'editObservation', 'markUpPhoto', 'changeStatus'),
    hopCount: fc.nat(2),
  }),
  defineStep(8, 'finishSync', { phone }),
  defineStep(2, 'finishAllSyncs'),
  defineStep(2, 'deliverLateRequest', { phone, target }),
  defineStep(2, 'restart', { phone }),
  defineStep(3, 'restartDuringSync', { phone, statementCount: fc.nat(40) }),
  defineStep(1, 'toggleOnline', { phone }),
  defineStep(1, 'expireSessions', { phone }),
  defineStep(3, 'shiftClock', {
    phone,
    durationMs: fc.constantFrom(-DAY_MS, -60_000, 60_000, DAY_MS),
  }),
  defineStep(1, 'freeStorage', { phone }),
);

export const schedule = fc.array(step, { minLength: 1, maxLength: 80, size: 'max' });

export const pickTarget = (candidates, index) => candidates[index % candidates.length];
