import type { Role } from '@lookbook/core/api/accounts';
import type { ComponentType } from 'react';

export type Audience = Role | 'signedOut';

export interface Route {
  /** The browser's address. `:name` takes a param; the other params go in the query. */
  path: string;
  /** It declares its own props as `ScreenProps<'Name'>`. */
  screen: ComponentType<never>;
  /** Who can open it. Without this, everyone who is signed in. */
  audience?: Audience;
}

export type RouteTable<Params> = { [Name in keyof Params]?: Route };

/** Whose lookbook a screen shows. Without it, the signed-in user's. */
export type OwnerParams = { ownerId?: string } | undefined;
