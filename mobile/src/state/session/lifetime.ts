import { create } from 'zustand';

/** Everything in memory that belongs to a sign-in is made here, so that it ends with it. */

const cleanUps: (() => void)[] = [];
let current = new AbortController();

/** Aborts when the sign-in ends. Take it before slow work, and drop the result once it has. */
export const signInSignal = (): AbortSignal => current.signal;

/** For a module's own variables. Call it once, as the module loads. */
export function onSignInEnd(cleanUp: () => void): void {
  cleanUps.push(cleanUp);
}

/** A zustand store that the next person finds as `empty` makes it. */
export function createForSignIn<State>(empty: () => State) {
  const store = create<State>(empty);
  onSignInEnd(() => store.setState(empty(), true));
  return store;
}

/** One value for each sign-in, made at its first use. */
export function perSignIn<Value>(make: () => Value, end?: (value: Value) => void): () => Value {
  let made: { value: Value } | undefined;
  onSignInEnd(() => {
    if (made) end?.(made.value);
    made = undefined;
  });
  return () => (made ??= { value: make() }).value;
}

export function endSignIn(): void {
  current.abort();
  current = new AbortController();
  for (const cleanUp of cleanUps) cleanUp();
}
