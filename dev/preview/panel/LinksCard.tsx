import { useState } from 'react';
import { controls, type DeviceState } from '../device/controls';

export function LinksCard({ device }: { device: DeviceState }) {
  const [link, setLink] = useState('');
  const shared = device.sharedMessages.at(-1);
  const opened = device.openedLinks.at(-1);

  return (
    <section aria-label="Links and sharing">
      <h2>Links and sharing</h2>
      <form className="row" action={() => controls.tapLink(link.trim())}>
        <input
          aria-label="Link to open in the app"
          placeholder="tidyround://…"
          required
          value={link}
          onChange={({ target }) => setLink(target.value)}
        />
        <button>Open</button>
      </form>
      <small>{shared ? 'The app last shared:' : 'What the app shares shows here.'}</small>
      {shared && <pre>{shared}</pre>}
      {opened && (
        <small>
          The app last opened{' '}
          <a href={opened} target="_blank" rel="noreferrer">
            {opened}
          </a>
        </small>
      )}
    </section>
  );
}
