const nextFrame = () => new Promise(done => requestAnimationFrame(done));

/** Shared, so that all who wait for it render together. */
let nextPaint: Promise<void> | undefined;

async function untilPainted(): Promise<void> {
  // What a change leads to is rendered in a task of its own, which can miss the first frame.
  await nextFrame();
  await nextFrame();
  await new Promise<void>(done => setTimeout(done));
  nextPaint = undefined;
}

/** Resolves once what has just changed is on the screen. */
export const afterPaint = (): Promise<void> => (nextPaint ??= untilPainted());
