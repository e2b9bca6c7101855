/** Shown on the welcome screen and on the server's public page. */
export const COMMUNITY_RULES = [
  {
    topic: 'places',
    title: 'Public places only',
    text: 'Streets, parks and beaches. Never a home, a garden or private land.',
  },
  {
    topic: 'photos',
    title: 'Litter, not people',
    text: 'No people, number plates, house numbers or documents in photos.',
  },
  {
    topic: 'conduct',
    title: 'Be honest and kind',
    text: 'Report what you saw. Spam, abuse and harassment are removed, and can suspend your account.',
  },
] as const;
