import { skipToken } from '@reduxjs/toolkit/query';
import type { UsernameReply } from '@tidyround/core';
import { accountApi } from '../../lib/account';
import { toLoadable, type Loadable } from '../common/loadable';
import { useSettled } from '../common/useSettled';

const TYPING_PAUSE_MS = 300;

export function useUsernameCheck(name: string | null): Loadable<UsernameReply> {
  const isTyping = useSettled(name, TYPING_PAUSE_MS) !== name;
  return toLoadable(accountApi.useUsernameQuery(name && !isTyping ? name : skipToken));
}
