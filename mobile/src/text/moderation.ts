import type { FlagReason, FlagTarget, ModerationAction } from '@tidyround/core';

export const REASON_WORDS: Record<FlagReason, string> = {
  person_visible: 'Person visible',
  private_info: 'Private info',
  not_public_place: 'Not a public place',
  offensive: 'Offensive',
  spam: 'Spam',
  harassment: 'Harassment',
  other: 'Other',
};

export const TARGET_WORDS = { spot: 'Spot', update: 'Update', user: 'User' };

export function describeAction(action: ModerationAction, type: FlagTarget['target_type']): string {
  return {
    hide: `${TARGET_WORDS[type]} hidden`,
    restore: `${TARGET_WORDS[type]} restored`,
    dismiss: 'Flags dismissed',
    suspend: 'User suspended',
    unsuspend: 'Suspension lifted',
  }[action];
}
