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
  // A browser otherwise fetches each font at first use, which fails offline.
  document.fonts.forEach(font => void font.load());
  createRoot(container).render(<App services={services} />);
}
