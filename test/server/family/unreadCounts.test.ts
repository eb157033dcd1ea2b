import { expect, test } from 'vitest';

import { requireSuccess } from '../support/apiClient';
import { openConversation } from '../support/chat';
import { setUpTestServer } from '../support/setUpTestServer';
import { createChild, createUser } from '../support/users';

const server = setUpTestServer();

test('counts the notifications and conversations of each child apart', async () => {
  const parent = await createUser(server, { role: 'parent' });
  const teen = await createChild(server, parent, { age: 15 });
  const sibling = await createChild(server, parent);
  // A message request adds one notification and one conversation.
  await openConversation(await createUser(server), teen);

  expect(await requireSuccess(parent.get('/family/unread'))).toEqual({
    countsByChildId: { [teen.id]: 2, [sibling.id]: 0 },
  });
});
