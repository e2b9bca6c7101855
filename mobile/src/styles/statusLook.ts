import type { DisplayStatus, ReportedStatus } from '@tidyround/core';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Clock from 'lucide-react-native/icons/clock';
import Equal from 'lucide-react-native/icons/equal';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { Tone } from './palette';

export type ShownStatus = DisplayStatus | ReportedStatus | 'waiting' | 'hidden';

interface StatusLook {
  word: string;
  icon: LucideIcon;
  tone: Tone;
  fill: Tone;
}

export const statusLook: Record<ShownStatus, StatusLook> = {
  has_trash: { word: 'Has trash', icon: Trash2, tone: 'trash', fill: 'trashSoft' },
  cleared: { word: 'Cleared', icon: Check, tone: 'cleared', fill: 'clearedSoft' },
  unchanged: { word: 'No change', icon: Equal, tone: 'unknown', fill: 'unknownSoft' },
  unknown: { word: 'Unknown', icon: CircleQuestionMark, tone: 'unknown', fill: 'unknownSoft' },
  waiting: { word: 'waiting to send', icon: Clock, tone: 'waiting', fill: 'waitingSoft' },
  hidden: { word: 'Hidden', icon: EyeOff, tone: 'unknown', fill: 'unknownSoft' },
};
