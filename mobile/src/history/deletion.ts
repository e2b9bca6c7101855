import type { DeletionEffects } from '@tidyround/core';
import { statusLook } from '../styles/statusLook';
import { countOf } from '../text/counts';

/** What follows from deleting an update, in words for the confirmation. */
export function consequencesOf({ points_lost, status_becomes, spot_deleted }: DeletionEffects) {
  const sentences = [];
  if (spot_deleted) sentences.push("It is the spot's only update, so the spot is deleted too.");
  else if (status_becomes) {
    sentences.push(`The spot goes back to “${statusLook[status_becomes].word}”.`);
  }
  if (points_lost > 0) sentences.push(`You lose the ${countOf(points_lost, 'point')} it earned.`);
  return [...sentences, 'This cannot be undone.'].join(' ');
}
