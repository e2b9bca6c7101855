import { useEffect, useState } from 'react';
import { controls } from '../device/controls';
import { LinksCard } from './LinksCard';
import { SignInCards } from './SignInCards';
import { SurroundingsCard } from './SurroundingsCard';
import './panel.css';

export function Workbench() {
  const [device, setDevice] = useState(controls.read);
  useEffect(() => controls.onChange(setDevice), []);

  return (
    <div className="workbench">
      <iframe
        className="phone"
        title="Tidyround on a phone"
        src={`/index.html${window.location.search}`}
      />
      <aside className="panel">
        <h1>Tidyround preview</h1>
        <SignInCards />
        <SurroundingsCard device={device} />
        <LinksCard device={device} />
      </aside>
    </div>
  );
}
