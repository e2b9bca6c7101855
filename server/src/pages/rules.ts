import { COMMUNITY_RULES, FLAGS_TO_HIDE } from '@tidyround/core';
import escapeHtml from 'escape-html';
import type { Page } from './layout';

const rules = COMMUNITY_RULES.map(
  ({ title, text }) => `<h2>${escapeHtml(title)}</h2><p>${escapeHtml(text)}</p>`,
);

export const rulesPage: Page = {
  path: '/rules',
  title: 'Community rules',
  html: `
<p>Tidyround is a shared map of places where litter gathers. It is for adults aged 18 and over.</p>
${rules.join('\n')}
<h2>If someone breaks a rule</h2>
<p>Flag the spot, update, photo or person in the app. Only moderators learn who flagged it.
A spot or update that ${FLAGS_TO_HIDE} people flag is hidden until a moderator has looked at it.</p>
<p>You can also block a person. Their text and photos are then folded away for you, and they are
not told.</p>
<h2>If you are suspended</h2>
<p>You can still read the map and delete your account, but not post. If you think that it was a
mistake, write to the address below.</p>`,
};
