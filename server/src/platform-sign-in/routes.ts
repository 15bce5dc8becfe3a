import type { Routes } from '../http/routes';

export const platformSignInRoutes: Routes = () => {};
