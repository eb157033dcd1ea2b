import type { ReactElement } from 'react';

import ConnectionSwitch from './ConnectionSwitch';
import DemoPeople from './DemoPeople';
import MailList from './MailList';

function Panel(): ReactElement {
  return (
    <aside className="panel" aria-label="Development panel">
      <header>
        <h1>Full Nine</h1>
        <p>
          Development panel. Sign up in the app with any address, or pick
          someone below.
        </p>
      </header>
      <DemoPeople />
      <ConnectionSwitch />
      <MailList />
    </aside>
  );
}

export default Panel;
