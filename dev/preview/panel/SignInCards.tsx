import { useEffect, useState } from 'react';
import type { PanelData } from '../../previewHost';

const POLL_MS = 1000;

function usePanelData() {
  const [data, setData] = useState<PanelData | 'stopped'>({ logins: [], inbox: [] });
  useEffect(() => {
    const load = () =>
      fetch('/preview/panel')
        .then(reply => reply.json())
        .then(setData, () => setData('stopped'));
    void load();
    const timer = setInterval(load, POLL_MS);
    return () => clearInterval(timer);
  }, []);
  return data;
}

export function SignInCards() {
  const data = usePanelData();
  if (data === 'stopped') {
    return <section role="alert">The server has stopped. Start it with npm run dev.</section>;
  }
  return (
    <>
      <section aria-label="Inbox">
        <h2>Inbox</h2>
        {data.inbox.length === 0 && <p>Sign in with any address. Its code arrives here.</p>}
        {data.inbox.map(mail => (
          <details key={mail.to + mail.subject}>
            <summary>
              <strong>{mail.subject}</strong> <small>to {mail.to}</small>
            </summary>
            <pre>{mail.text}</pre>
          </details>
        ))}
      </section>
      <section aria-label="Test logins">
        <h2>Test logins</h2>
        {data.logins.map(({ email, about }) => (
          <div className="row" key={email}>
            <code>{email}</code> <small>{about}</small>
          </div>
        ))}
      </section>
    </>
  );
}
