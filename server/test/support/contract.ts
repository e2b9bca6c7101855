import assert from 'node:assert';
import { errorReply } from '@tidyround/core';
import { refusalsOf } from '../../../tools/openapi/refusals';
import { routes } from '../../src/routes';

const patterns = routes.map(route => ({
  route,
  pattern: new RegExp(`^${route.method} ${route.path.replace(/:\w+/g, '[^/?]+')}(\\?|$)`, 'i'),
}));

/** Fails if a reply is not what its route declares, or holds a field that the schema lacks. */
export function checkAgainstContract(call: string, { status, body }) {
  const route = patterns.find(({ pattern }) => pattern.test(call))?.route;
  if (status >= 400) {
    assert(errorReply.safeParse(body).success, `${call} gave a malformed ${status}`);
    const isDeclared =
      !route || status === 500 || refusalsOf(route)[status]?.includes(body.error.code);
    assert(isDeclared, `${call} gave ${status} ${body.error.code}, which is not in its refusals`);
    return;
  }
  assert(route?.statuses.includes(status), `${call} gave ${status}, which it does not declare`);
  if (route.reply && !route.replyType) {
    const { data, error } = route.reply.safeParse(body);
    assert(!error, `${call} broke its reply schema: ${error?.message}`);
    assert.deepEqual(body, data);
  }
}
