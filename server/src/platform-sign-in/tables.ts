import type { Provider } from '@lookbook/core/api/platform-sign-in';

export interface PlatformSignInTables {
  platformIdentities: {
    provider: Provider;
    /** The token's `sub`. */
    subject: string;
    userId: string;
    /** Apple's, kept only to be revoked when the account is deleted. */
    refreshToken: string | null;
  };
}
