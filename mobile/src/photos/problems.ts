interface Explanation {
  title: string;
  advice: string;
  /** What is offered beside dropping the photo. */
  wayOut: 'retake' | 'gallery' | 'settings';
}

export const PHOTO_PROBLEMS = {
  face: {
    title: 'Photos must not show people',
    advice: 'There is a face in this one, so it never left your phone. Frame only the litter.',
    wayOut: 'retake',
  },
  unchecked: {
    title: 'The photo could not be checked',
    advice: 'Only checked photos are posted. Try again, or send your report without one.',
    wayOut: 'retake',
  },
  too_large: {
    title: 'This photo is too large',
    advice: 'It stays over 2 MB even when shrunk. Try another one.',
    wayOut: 'retake',
  },
  unreadable: {
    title: 'This photo could not be read',
    advice: 'The file may be damaged, or not a picture. Try another one.',
    wayOut: 'retake',
  },
  not_stored: {
    title: 'The photo could not be stored',
    advice: 'Free some space on your phone and try again, or send your report without one.',
    wayOut: 'retake',
  },
  failed: {
    title: 'No photo came back',
    advice: 'The camera or gallery stopped. Try again.',
    wayOut: 'retake',
  },
  no_camera: {
    title: 'The camera is not available',
    advice: 'You can choose a photo from your gallery.',
    wayOut: 'gallery',
  },
  camera_denied: {
    title: 'Camera access is off',
    advice: "Allow it in your phone's settings, or send your report without a photo.",
    wayOut: 'settings',
  },
  gallery_denied: {
    title: 'Gallery access is off',
    advice: "Allow it in your phone's settings, or send your report without a photo.",
    wayOut: 'settings',
  },
} as const satisfies Record<string, Explanation>;

export type PhotoProblem = keyof typeof PHOTO_PROBLEMS;
