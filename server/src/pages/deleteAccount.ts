import type { Page } from './layout';

export const deleteAccountPage: Page = {
  path: '/delete-account',
  title: 'Delete your account',
  html: `
<ol>
<li>In the app, open <strong>Profile</strong>, then <strong>Settings</strong>.</li>
<li>Choose <strong>Delete account</strong> and confirm.</li>
</ol>
<p>This takes effect at once and cannot be undone. If you no longer have the app, write to the
address below from the address that you signed in with.</p>

<h2>What is erased</h2>
<p>Your email address or phone number, username, sign-ins, photos, points, saved spots, blocks and
guild membership. A guild that you own goes to the member who has been in it longest.</p>

<h2>What remains</h2>
<p>Other people's visits build on yours, so your spots and the text of your updates remain, under
the name “deleted user”. So do your ranks in finished months and the flags that you raised.
To remove an update too, delete it from your profile first.</p>
<p>Backups made before the deletion hold your data until they are replaced.</p>`,
};
