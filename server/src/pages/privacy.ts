import type { Page } from './layout';

export const privacyPage: Page = {
  path: '/privacy',
  title: 'Privacy',
  html: `
<p>Tidyround keeps what it needs to run a shared map. It shows no advertising and has no analytics
of its own.</p>

<h2>What signed-in people can see</h2>
<ul>
<li>Your username, your monthly points and your rank.</li>
<li>Your spots and updates: the place, the time, the status, your text and your photo.
A report shows that you were at that place, so think before you post near your home.</li>
<li>Your guild's name and points. Its members also see that you belong to it, and a list of your
updates since you joined.</li>
</ul>

<h2>What else the server keeps</h2>
<ul>
<li>Your email address or phone number, used only to sign you in. No other user sees it, and
moderators don't either.</li>
<li>When you joined, your confirmation that you are an adult, your chosen region, and whether you
use the map.</li>
<li>The spots that you saved and the people that you blocked.</li>
<li>Your flags, flags about you, and what moderators decided. Only moderators see these.</li>
<li>Sign-in codes and tokens, as hashes, until they expire.</li>
<li>Counts of recent requests, against abuse. They are filed under a hash of your account, your
address or your IP address, and go after about a day at most.</li>
</ul>
<p>The server's log records the kind of each request, its outcome and its duration. It holds no
addresses, IP addresses, usernames or positions.</p>

<h2>Your position</h2>
<p>If you allow it, the app reads your position while it is open, never in the background.
It sends the position, and the area of the map on screen, to find spots and the region around you.
The server answers and does not store them. Only the place of a spot that you submit is kept.
You can choose your region by hand instead.</p>

<h2>Photos</h2>
<p>Your phone shrinks each photo, removes its metadata and checks it for faces before anything is
sent. A photo in which it finds a face is never uploaded. The server removes metadata again.
An upload that is not attached to a report is deleted after a day.</p>

<h2>On your phone</h2>
<p>The app keeps your sign-in, settings, unsent reports, and copies of spots and photos for use
without a signal.</p>

<h2>Who else is involved</h2>
<ul>
<li>This server's mail or SMS provider receives your address or number, to deliver the code.</li>
<li>Google draws the map. While a map is shown, Google receives your IP address, details of your
device and the area on screen. The face check runs on your phone with Google's ML Kit, which may
send Google usage figures but not the photo.
See <a href="https://policies.google.com/privacy">Google's privacy policy</a>.</li>
</ul>

<h2>Your choices</h2>
<p>You can delete any of your updates, or <a href="/delete-account">your whole account</a>, at any
time. For a copy of your data or a correction, write to the address below.</p>`,
};
