import fc from 'fast-check';

export const DAYS = ['2026-03-01', '2026-03-02'];
export const TAGS = ['cosy', 'playful', 'Paris', 'Rome'];
const FAULTS = ['dropped', 'answerLost', 'delayed', 'repeated', 'portal', 'serverError'];

const step = (weight, action, fields = {}) => ({
  weight,
  arbitrary: fc.record({
    action: fc.constant(action),
    // Most steps meet on one Look, where order matters.
    device: fc.constantFrom(0, 0, 1, 1, 2),
    look: fc.constantFrom(0, 0, 0, 1, 1, 2),
    /** Which of the pieces or photos that the user can see. */
    pick: fc.nat(3),
    /** How many calls get through before the next step. */
    calls: fc.constantFrom(0, 0, 1, 2, 3, 50),
    ...fields,
  }),
});
const day = fc.constantFrom(...DAYS);

export const histories = fc.array(
  fc.oneof(
    step(2, 'addLook'),
    step(5, 'wear', { day }),
    step(3, 'undoWear'),
    step(2, 'removeWear', { day }),
    step(6, 'toggleTag', { tag: fc.constantFrom(...TAGS) }),
    step(2, 'addNewPiece'),
    step(3, 'togglePiece'),
    step(2, 'rename'),
    step(1, 'mergePieces'),
    step(2, 'price'),
    step(2, 'toggleFavourite'),
    step(3, 'typeNotes'),
    step(2, 'replaceCover'),
    step(2, 'addPhoto', { day }),
    step(1, 'removePhoto'),
    step(1, 'splitPhoto'),
    step(2, 'merge', { isUndone: fc.constantFrom(false, false, true) }),
    step(3, 'message', { hasPhoto: fc.boolean() }),
    step(1, 'deleteLook'),
    step(4, 'sync'),
    step(4, 'fault', {
      fault: fc.constantFrom(...FAULTS),
      call: fc.constantFrom('', 'POST', 'PATCH', 'DELETE'),
    }),
    step(1, 'repeatAll'),
    step(3, 'toggleOffline'),
    step(2, 'deliverLate'),
    step(2, 'kill', { afterOperations: fc.nat(8) }),
  ),
  { minLength: 20, maxLength: 50, size: 'max' },
);
