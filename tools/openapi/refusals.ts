import type { Route } from '../../server/src/routes/route';

/** Every error code that a route can give, by status: its own, and those its declaration implies. */
export function refusalsOf(route: Route): Record<number, string[]> {
  const { access, params, query, body, form } = route;
  const signedIn = access !== 'public';
  const countedWrite = signedIn && route.method !== 'get';
  const implied: [applies: unknown, status: number, code: string][] = [
    [params ?? query ?? body ?? form, 400, 'invalid_request'],
    [signedIn, 401, 'sign_in_required'],
    [signedIn && access !== 'account', 403, 'profile_required'],
    [access === 'moderator', 403, 'moderators_only'],
    [countedWrite && !route.openToSuspended, 403, 'suspended'],
    [body ?? form, 413, 'too_large'],
    [countedWrite, 429, 'too_many_requests'],
    [signedIn || body, 503, 'database_unavailable'],
  ];
  const refusals = { ...route.refusals };
  for (const [, status, code] of implied.filter(([applies]) => applies)) {
    refusals[status] = [...new Set(refusals[status]).add(code)];
  }
  return refusals;
}
