import { createRoot } from 'react-dom/client';
import { useWindowDimensions } from 'react-native';
import { App } from '../../mobile/src/App';
import { services } from './device/services';
import { Workbench } from './panel/Workbench';
import './page.css';

const WIDEST_PHONE = 760;

/** A wide window frames this same page at a phone's size, where the app then fills it. */
function Preview() {
  const { width } = useWindowDimensions();
  return width > WIDEST_PHONE ? <Workbench /> : <App services={services} />;
}

createRoot(document.getElementById('root')!).render(<Preview />);
