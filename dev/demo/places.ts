import type { Backdrop } from './scenes';

/** `busy` places fill up again and again. Nobody has been back to a `forgotten` one. */
export type Habit = 'busy' | 'steady' | 'recent' | 'forgotten';

type Place = [x: number, y: number, backdrop: Backdrop, habit: Habit, description: string];

export const PLACES: Place[] = [
  [-130, 95, 'park', 'busy', 'Cans and takeaway boxes round the bench at the Mill Park gate'],
  [55, 325, 'river', 'busy', 'Bottles on the towpath, just below the bridge'],
  [130, -30, 'wall', 'busy', 'Overflowing bin at the High Street bus stop'],
  [-110, -412, 'wall', 'busy', 'Coffee cups all along the station wall'],
  [275, -150, 'fence', 'busy', 'Crisp packets blown against the school fence'],
  [-340, 170, 'river', 'steady', 'Picnic leftovers on the bank by the old mill'],
  [160, 570, 'park', 'steady', 'Drink bottles behind the goal after matches'],
  [-245, -120, 'wall', 'steady', 'Bin bags dumped in the alley off Glebe Close'],
  [400, 235, 'river', 'steady', 'Fishing line and bait tubs at the wharf steps'],
  [720, -330, 'fence', 'steady', 'Dog bags left by the Kiln Wood stile'],
  [-560, -190, 'fence', 'steady', 'Plastic pots on the footpath past the allotments'],
  [-200, 455, 'park', 'steady', 'Wrappers round the Meadow View play area'],
  [95, -230, 'wall', 'steady', 'Broken glass beside the bottle bank on Chapel Row'],
  [430, 45, 'wall', 'steady', 'Cardboard piling up in the Tanner Street car park'],
  [-60, 980, 'fence', 'steady', 'Fast-food bags in the lay-by south of town'],
  [-310, 50, 'park', 'recent', 'Burst balloons and paper plates near the bandstand'],
  [25, 170, 'wall', 'recent', 'Vapes and cigarette ends outside the library'],
  [330, 470, 'fence', 'recent', 'A split rubbish sack on the Ferry Road verge'],
  [-440, -355, 'fence', 'recent', 'Cans in the hedge by the railway footbridge'],
  [260, -470, 'fence', 'forgotten', 'Old tyres behind the Station Road grit bin'],
  [-300, 640, 'park', 'forgotten', 'A broken chair on the Hazel Grove green'],
];

export const NOTES = {
  cleared: [
    'All gone. Two bags, left by the bin for collection.',
    'Took ten minutes with a picker.',
    'Cleared on the way to work.',
    'Three of us did it together. Looks lovely now.',
    'Done, and the cans went to recycling.',
    '',
  ],
  has_trash: [
    'Back again after the weekend.',
    'More than last time. Bring a spare bag.',
    'The wind has spread it about.',
    'Some glass this time, so wear gloves.',
    '',
  ],
  unchanged: ['Walked past, no change.', 'Same as last time.', '', ''],
};
