import { deleteAccount } from '../services/accountDeletion';
import { route } from './route';

export const accountDeletionRoutes = [
  route({
    method: 'delete',
    path: '/me',
    summary: 'Delete your account and photos. Your updates keep their text, with no author',
    access: 'member',
    openToSuspended: true,
    handle: ({ context, user }) => deleteAccount(context, user.id),
  }),
];
