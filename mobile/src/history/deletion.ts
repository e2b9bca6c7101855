import type { DeletionEffects } from '@tidyround/core';
import type { Question } from '../hooks/common/useConfirm';
import { statusLook } from '../styles/statusLook';
import { countOf } from '../text/counts';

/** Says what will follow from deleting an update. */
export function deleteQuestion(effects: DeletionEffects): Question {
  const { points_lost, status_becomes, spot_deleted } = effects;
  const sentences = [];
  if (spot_deleted) {
    sentences.push("It is the spot's only update, so the spot is deleted too.");
  } else if (status_becomes) {
    sentences.push(`The spot goes back to “${statusLook[status_becomes].word}”.`);
  }
  if (points_lost > 0) sentences.push(`You lose the ${countOf(points_lost, 'point')} it earned.`);
  const message = [...sentences, 'This cannot be undone.'].join(' ');
  return { title: 'Delete this update?', message, confirmLabel: 'Delete', destructive: true };
}
