import type { ReactElement } from 'react';
import { useMutation } from '@tanstack/react-query';
import axios from 'axios';

import {
  DEMO_ACCOUNTS,
  getDemoEmail,
  type DemoAccount,
} from '../../demo/roster';
import { createSessionEntry } from '../storedSession';

const LISTED_ACCOUNTS = Object.entries<DemoAccount>(DEMO_ACCOUNTS).filter(
  ([, account]) => account.caption,
);

async function signInToDemoAccount(accountKey: string): Promise<void> {
  const { data } = await axios.post<{ token: string; userId: string | null }>(
    `/dev/sign-in/${accountKey}`,
  );
  const { name, value } = createSessionEntry(data.token, data.userId);
  localStorage.clear();
  localStorage.setItem(name, value);
  location.assign('/');
}

function DemoPeople(): ReactElement {
  const signIn = useMutation({ mutationFn: signInToDemoAccount });
  return (
    <section>
      <h2>Sign in as</h2>
      <div className="demo-people">
        {LISTED_ACCOUNTS.map(([key, account]) => (
          <button
            key={key}
            data-color={account.color}
            title={getDemoEmail(key)}
            onClick={() => signIn.mutate(key)}>
            <strong>{account.displayName}</strong>
            <span>{account.caption}</span>
          </button>
        ))}
      </div>
      {signIn.error && (
        <p role="alert">Sign-in failed: {signIn.error.message}</p>
      )}
    </section>
  );
}

export default DemoPeople;
