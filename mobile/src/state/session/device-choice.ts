import { useEffect } from 'react';
import type * as z from 'zod';
import { choiceKey } from '#/device/storage/account-space';
import { logAs } from '#/device/system/log';
import { createForSignIn, perSignIn, signInSignal } from './lifetime';
import { session, sessionIfAny } from './session';

/** Something that this device remembers for the person who is signed in. Make it at module level. */
export function deviceChoice<Value>(name: string, schema: z.ZodType<Value>, initial: Value) {
  const key = choiceKey(name);
  const useStored = createForSignIn<{ value?: Value }>(() => ({}));

  const loading = perSignIn(async () => {
    const signIn = signInSignal();
    const read = async () => {
      const { [key]: text } = await session().space.preferences.getMany([key]);
      return text ? schema.parse(JSON.parse(text)) : initial;
    };
    const value = (await read().catch(logAs(`${name}.load`))) ?? initial;
    if (!signIn.aborted) useStored.setState({ value });
  });

  return {
    /** Undefined until it has been read. */
    useValue(): Value | undefined {
      useEffect(() => void (sessionIfAny() && loading()), []);
      return useStored(state => state.value);
    },

    /** It shows at once, and rejects if it cannot be stored. */
    async change(next: (value: Value) => Value): Promise<void> {
      const [signIn, { preferences }] = [signInSignal(), session().space];
      await loading();
      if (signIn.aborted) return;
      const value = next(useStored.getState().value ?? initial);
      useStored.setState({ value });
      await preferences.setMany({ [key]: JSON.stringify(value) });
    },
  };
}
