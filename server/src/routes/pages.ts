import { z } from 'zod';
import { deleteAccountPage } from '../pages/deleteAccount';
import { renderPage } from '../pages/layout';
import { privacyPage } from '../pages/privacy';
import { rulesPage } from '../pages/rules';
import { route } from './route';

const pages = [rulesPage, privacyPage, deleteAccountPage];

export const pageRoutes = pages.map(page =>
  route({
    method: 'get',
    path: page.path,
    summary: `Read the page "${page.title}"`,
    access: 'public',
    reply: z.string(),
    replyType: 'text/html',
    handle: async ({ context }) => renderPage(page, pages, context.settings.contactEmail),
  }),
);
