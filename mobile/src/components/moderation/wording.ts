import type { FlagReason } from '@tidyround/core';

export const REASON_WORDS: Record<FlagReason, string> = {
  person_visible: 'Person visible',
  private_info: 'Private info',
  not_public_place: 'Not a public place',
  offensive: 'Offensive',
  spam: 'Spam',
  harassment: 'Harassment',
  other: 'Other',
};
