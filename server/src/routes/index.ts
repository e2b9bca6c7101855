import { accountDeletionRoutes } from './accountDeletion';
import { authRoutes } from './auth';
import { blockRoutes } from './blocks';
import { guildRoutes } from './guilds';
import { moderationRoutes } from './moderation';
import { pageRoutes } from './pages';
import { photoRoutes } from './photos';
import { profileRoutes } from './profiles';
import { rankingRoutes } from './rankings';
import { regionRoutes } from './regions';
import type { Route } from './route';
import { savedRoutes } from './saved';
import { spotRoutes } from './spots';
import { statsRoutes } from './stats';
import { systemRoutes } from './system';
import { updateRoutes } from './updates';

/** Every route, under the heading that it has in the OpenAPI file. */
export const routesByTopic: Record<string, Route[]> = {
  Regions: regionRoutes,
  System: systemRoutes,
  'Sign-in': authRoutes,
  Profile: profileRoutes,
  Spots: spotRoutes,
  Updates: updateRoutes,
  Saved: savedRoutes,
  Statistics: statsRoutes,
  Rankings: rankingRoutes,
  Guilds: guildRoutes,
  Photos: photoRoutes,
  Moderation: moderationRoutes,
  Blocks: blockRoutes,
  'Account deletion': accountDeletionRoutes,
  'Public pages': pageRoutes,
};

export const routes = Object.values(routesByTopic).flat();
