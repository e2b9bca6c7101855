import type { ConfigReply } from '@tidyround/core';
import { accountApi } from '../../lib/account';
import { toLoadable, type Loadable } from '../common/loadable';

export function useServerConfig(): Loadable<ConfigReply> {
  return toLoadable(accountApi.useConfigQuery());
}
