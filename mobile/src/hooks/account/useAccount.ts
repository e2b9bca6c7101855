import type { CodeRequest, VerifyRequest } from '@tidyround/core';
import { useMemo } from 'react';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { createProfile, requestCode, verifyCode } from '../../store/signIn';
import { signOut } from '../../store/signOut';
import type { AppState } from '../../store/types';

type AccountStage = 'signed_out' | 'needs_username' | 'needs_setup' | 'ready';

function selectStage({ account, settings }: AppState): AccountStage {
  if (!account.signedIn) return 'signed_out';
  if (!account.profile) return 'needs_username';
  return settings.setup_done ? 'ready' : 'needs_setup';
}

export function useAccount() {
  const dispatch = useAppDispatch();
  const stage = useAppSelector(selectStage);
  const { profile, expired } = useAppSelector(state => state.account);
  const unsentCount = useAppSelector(state => Object.keys(state.outbox.items).length);
  const actions = useMemo(
    () => ({
      requestCode: (request: CodeRequest) => dispatch(requestCode(request)),
      verifyCode: (request: VerifyRequest) => dispatch(verifyCode(request)),
      createProfile: (username: string) => dispatch(createProfile(username)),
      signOut: () => dispatch(signOut()),
    }),
    [dispatch],
  );
  return { stage, profile, expired, unsentCount, ...actions };
}
