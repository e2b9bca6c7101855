import { regionRoutes } from './regions';
import type { Route } from './route';
import { systemRoutes } from './system';

/** Every route, under the heading that it has in the OpenAPI file. */
export const routesByTopic: Record<string, Route[]> = {
  Regions: regionRoutes,
  System: systemRoutes,
};

export const routes = Object.values(routesByTopic).flat();
