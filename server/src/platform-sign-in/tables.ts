export type PlatformSignInTables = Record<never, never>;
