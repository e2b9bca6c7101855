import { movedBy, type Point } from '@tidyround/core';

/** An invented town in the Oxfordshire fields. Its plan is in metres: x runs east, y south. */
export const TOWN = {
  name: 'Alderford',
  centre: { lat: 51.7, lng: -1.47 },
  radiusM: 1500,
  river: {
    name: 'River Alder',
    path: 'M-1500 520C-1000 640-700 180-380 230S60 400 320 300 900 20 1500 160',
  },
  railway: 'M-1500-380C-700-470 300-560 1500-860',
  mainRoads: [
    { name: 'High Street', path: 'M-1500-60C-700-110-300 20 0 0S700-170 1500-200' },
    { name: 'Bridge Street', path: 'M-120 1500C-40 800 30 400 0 0S-60-700 90-1500' },
  ],
  streets: [
    { name: 'Station Road', path: 'M-520-350C-250-390 150-420 560-510' },
    { name: 'Orchard Way', path: 'M-490-210C-300-190-150-190-18-205' },
    { name: 'Chapel Row', path: 'M-18-205C150-220 380-290 590-320' },
    { name: 'Mill Lane', path: 'M-450 170C-455 50-490-200-520-350' },
    { name: 'Kiln Road', path: 'M560-510C590-320 620-100 610 110' },
    { name: 'School Lane', path: 'M220-445C240-300 270-100 280 225' },
    { name: 'Wharf Road', path: 'M10 250C200 260 420 190 610 110' },
    { name: 'Tanner Street', path: 'M7 125C200 115 420 40 612-10' },
    { name: 'Glebe Close', path: 'M-265-380C-250-260-235-120-240-8' },
    { name: 'Meadow View', path: 'M-560 430C-380 400-200 480-5 500' },
    { name: 'Ferry Road', path: 'M-5 500C200 510 420 430 640 350' },
    { name: 'Hazel Grove', path: 'M-350 432C-380 560-330 690-25 700' },
  ],
  greens: [
    { name: 'Mill Park', x: -230, y: 130, path: 'M-425 5Q-230 45-45 45L-35 305Q-220 235-410 185Z' },
    { name: 'Playing Fields', x: 260, y: 630, path: 'M40 550Q280 545 480 465L540 720 20 790Z' },
    { name: 'Kiln Wood', x: 830, y: -420, path: 'M650-560 1020-660Q1090-440 990-250L670-200Z' },
    { name: 'Allotments', x: -680, y: -230, path: 'M-810-330-570-350-530-105-790-130Z' },
  ],
} as const;

export const inTown = (x: number, y: number): Point => movedBy(TOWN.centre, { east: x, north: -y });
