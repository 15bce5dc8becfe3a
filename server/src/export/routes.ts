import type { Routes } from '../http/routes';

export const exportRoutes: Routes = () => {};
