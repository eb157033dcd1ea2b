import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { blockUser } from '../support/chat';
import { followUser } from '../support/people';
import { setUpTestServer } from '../support/setUpTestServer';
import { createChild, createUser, type TestUser } from '../support/users';

const server = setUpTestServer();

function createUsers(length: number) {
  return Promise.all(Array.from({ length }, () => createUser(server)));
}

async function getCounts(user: TestUser) {
  const { followerCount, followingCount } = (await user.get('/me')).body;
  return { followerCount, followingCount };
}

async function listIds(viewer: TestUser, path: string) {
  return (await viewer.get(path)).body.items.map(
    ({ id }: { id: string }) => id,
  );
}

describe('following', () => {
  test('counts a repeated follow once', async () => {
    const [follower, team] = await createUsers(2);
    await Promise.all([followUser(follower, team), followUser(follower, team)]);
    expect(await getCounts(team)).toEqual({
      followerCount: 1,
      followingCount: 0,
    });
  });

  test('does not notify again, even after the first notification has expired', async () => {
    const [follower, team] = await createUsers(2);
    await followUser(follower, team);
    const expiredRows = await server.db
      .deleteFrom('notifications')
      .where('userId', '=', team.id)
      .returning(['kind', 'targetId'])
      .execute();
    await follower.delete(`/follows/${team.id}`);
    await followUser(follower, team);

    expect(expiredRows).toEqual([{ kind: 'followed', targetId: follower.id }]);
    expect((await team.get('/notifications')).body.items).toEqual([]);
  });

  test('refuses the own profile', async () => {
    const user = await createUser(server);
    expect((await user.post('/follows', { followeeId: user.id })).status).toBe(
      400,
    );
  });

  test('leaves no follow behind a simultaneous block', async () => {
    const [team, ...followers] = await createUsers(7);
    await Promise.all(
      followers.flatMap(follower => [
        follower.post('/follows', { followeeId: team.id }),
        blockUser(team, follower),
      ]),
    );
    expect((await getCounts(team)).followerCount).toBe(0);
  });

  test('keeps counts equal to rows under simultaneous follows, unfollows, blocks and deletions', async () => {
    const operations = {
      follow: (actor: TestUser, target: TestUser) =>
        actor.post('/follows', { followeeId: target.id }),
      unfollow: (actor: TestUser, target: TestUser) =>
        actor.delete(`/follows/${target.id}`),
      block: (actor: TestUser, target: TestUser) =>
        actor.post('/blocks', { blockedId: target.id }),
      deleteAccount: (actor: TestUser) => actor.delete('/me'),
    };
    const operationName = fc.constantFrom(
      'follow',
      'follow',
      'follow',
      'follow',
      'unfollow',
      'unfollow',
      'unfollow',
      'block',
      'deleteAccount',
    );
    const step = fc.tuple(operationName, fc.nat(4), fc.nat(4));

    await fc.assert(
      fc.asyncProperty(
        fc.array(step, { minLength: 16, maxLength: 20 }),
        async steps => {
          const users = await createUsers(5);
          await Promise.all(
            users.map((user, index) =>
              followUser(user, users[(index + 1) % 5]),
            ),
          );
          const responses = await Promise.all(
            steps.map(([name, actorIndex, targetIndex]) =>
              operations[name](users[actorIndex], users[targetIndex]),
            ),
          );

          expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
          const follows = await server.db
            .selectFrom('follows')
            .selectAll()
            .execute();
          for (const counts of await server.db
            .selectFrom('followCounts')
            .selectAll()
            .execute()) {
            expect(counts).toMatchObject({
              followerCount: follows.filter(
                row => row.followeeId === counts.userId,
              ).length,
              followingCount: follows.filter(
                row => row.followerId === counts.userId,
              ).length,
            });
          }
        },
      ),
      { seed: 4, numRuns: 6, endOnFailure: true },
    );
  });
});

describe('follower lists', () => {
  test('page from the newest follower to the oldest', async () => {
    const [team, ...followers] = await createUsers(4);
    for (const follower of followers) {
      await followUser(follower, team);
    }
    const path = `/users/${team.id}/followers?limit=2`;
    const { nextCursor } = (await team.get(path)).body;
    const ids = [
      ...(await listIds(team, path)),
      ...(await listIds(team, `${path}&cursor=${nextCursor}`)),
    ];
    expect(ids).toEqual(followers.map(({ id }) => id).reverse());
  });

  test('list a child only for its circle', async () => {
    const [team, stranger, parent] = await createUsers(3);
    const child = await createChild(server, parent);
    await followUser(child, team);
    expect(await listIds(team, `/users/${team.id}/followers`)).toEqual([
      child.id,
    ]);
    expect(await listIds(stranger, `/users/${team.id}/followers`)).toEqual([]);
  });

  test.each(['followers', 'following'])(
    'close the %s list of a minor to a stranger',
    async listName => {
      const [teen, stranger] = await Promise.all([
        createUser(server, { age: 16 }),
        createUser(server),
      ]);
      expect((await stranger.get(`/users/${teen.id}/${listName}`)).status).toBe(
        403,
      );
    },
  );
});
