import { useEffect, useState } from 'react';
import { unsentFormKey } from '#/device/storage/account-space';
import { logAs } from '#/device/system/log';
import { session } from '#/state/session/session';

/**
 * What the user has entered in a form and not yet sent, kept across screens and restarts. It is
 * undefined while it is read, and null when there is none.
 */
export function useUnsentForm<Values>(name: string) {
  const [values, setValues] = useState<Values | null>();
  const key = unsentFormKey(name);

  useEffect(() => {
    void session()
      .space.preferences.getMany([key])
      .then((stored): Values | null => JSON.parse(stored[key] ?? 'null'))
      .catch(() => null)
      // On a slow device, typing can begin before the read ends.
      .then(stored => setValues(typed => (typed === undefined ? stored : typed)));
  }, [key]);

  const change = (next: Values | null) => {
    setValues(next);
    // The values are on screen either way, so a device that cannot store them stops nothing.
    session()
      .space.preferences.setMany({ [key]: JSON.stringify(next) })
      .catch(logAs('form.store'));
  };

  return [values, change] as const;
}
