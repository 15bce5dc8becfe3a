import type { Routes } from '../http/routes';

export const forecastRoutes: Routes = () => {};
