import { create } from 'zustand';
import { deviceSettings, readSetting } from '#/device/storage/settings';
import { logAs } from '#/device/system/log';
import type { PlatformIdentity, SignInOffer } from '#/device/system/sign-in-providers';

export interface Newcomer {
  offer: SignInOffer;
  identity: PlatformIdentity;
}

/** Someone whom a provider knows and the server does not yet. A token is no route param. */
export const useNewcomer = create<Newcomer | null>(() => null);

const APPLE_NAME = 'appleName';

/** Apple gives the name once only, so the device keeps it until there is an account. */
export async function withKeptName(identity: PlatformIdentity): Promise<PlatformIdentity> {
  if (identity.proof.provider !== 'apple') return identity;
  if (identity.name) {
    await deviceSettings()
      .setMany({ [APPLE_NAME]: identity.name })
      .catch(logAs('newcomer.keep'));
    return identity;
  }
  return { ...identity, name: (await readSetting(APPLE_NAME).catch(logAs('newcomer.read'))) ?? '' };
}

export const forgetKeptName = () =>
  deviceSettings().removeMany([APPLE_NAME]).catch(logAs('newcomer.forget'));
