import { create } from 'zustand';
import type { PlatformIdentity, SignInOffer } from '#/device/system/sign-in-providers';

export interface Newcomer {
  offer: SignInOffer;
  identity: PlatformIdentity;
}

/** Someone whom a provider knows and the server does not yet. A token is no route param. */
export const useNewcomer = create<Newcomer | null>(() => null);
