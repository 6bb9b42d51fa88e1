import { createRoot } from 'react-dom/client';
import { App } from '../App';
import type { Services } from '../src/services/services';
import { preventClickAfterLongPress } from './longPressClick';
import './page.css';

export function mountApp(services: Services): void {
  const container = document.getElementById('root');
  if (!container) {
    throw new Error('The page has no element with id "root"');
  }
  preventClickAfterLongPress();
  createRoot(container).render(<App services={services} />);
}
