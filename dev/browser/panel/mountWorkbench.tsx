import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';

import '../app.css';
import Panel from './Panel';
import PhoneFrame from './PhoneFrame';
import './workbench.css';

/** Without a phone frame the app fills the window, and the panel folds behind a tab. */
export function mountWorkbench(hasPhoneFrame: boolean): void {
  createRoot(document.getElementById('workbench') as HTMLElement).render(
    <QueryClientProvider client={new QueryClient()}>
      {hasPhoneFrame ? (
        <div className="workbench">
          <PhoneFrame />
          <Panel />
        </div>
      ) : (
        <details className="folded-panel">
          <summary>Demo</summary>
          <Panel />
        </details>
      )}
    </QueryClientProvider>,
  );
}
