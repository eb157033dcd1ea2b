import type { UserPatch } from '@contract/users';
import type { Demo, DemoUserKey } from './demoUser';
import { seedResumes } from './resumes';

const FOLLOWS: [DemoUserKey, DemoUserKey[]][] = [
  [
    'maya',
    ['thunder', 'heat', 'dana', 'luis', 'elena', 'marisol', 'jordan', 'avery'],
  ],
  ['avery', ['maya', 'thunder', 'jordan']],
  ['marisol', ['maya', 'thunder', 'margo']],
  ['thunder', ['maya', 'avery', 'marisol', 'heat']],
  ['dana', ['heat', 'thunder', 'luis', 'maya', 'tessa']],
  ['jordan', ['maya', 'heat', 'dana']],
  ['mara', ['heat', 'dana', 'luis']],
  ['tessa', ['marcus', 'dana']],
  ['caleb', ['luis', 'elena']],
  ['heat', ['dana', 'thunder', 'marlins']],
  ['luis', ['thunder', 'heat', 'caleb']],
  ['priya', ['luis', 'elena', 'margo']],
  ['anika', ['luis']],
  ['ray', ['luis']],
];

// prettier-ignore
function listProfiles(year: number): [DemoUserKey, UserPatch][] {
  return [
    ['maya', { positions: ['shortstop', 'second_base'], bats: 'left', throws: 'right', level: 'A', pitchStyle: 'fastpitch', graduationYear: year + 2, school: 'Plano East', gpa: 3.8, heightInches: 66, weightPounds: 135 }],
    ['jordan', { positions: ['catcher', 'third_base'], bats: 'right', throws: 'right', level: 'A', pitchStyle: 'fastpitch', openToSub: true, graduationYear: year + 2 }],
    ['avery', { positions: ['left_field', 'utility'], bats: 'left', throws: 'left', level: 'B', pitchStyle: 'fastpitch', openToSub: true }],
    ['marisol', { positions: ['pitcher', 'first_base'], bats: 'right', throws: 'right', level: 'A', pitchStyle: 'fastpitch', graduationYear: year + 2, heightInches: 69 }],
    ['mara', { positions: ['catcher'], bats: 'right', throws: 'right', level: 'B', pitchStyle: 'fastpitch', openToSub: true, bio: 'I call my own game and have my own gear.' }],
    ['tessa', { positions: ['center_field'], bats: 'switch', throws: 'right', level: 'A', pitchStyle: 'fastpitch', graduationYear: year + 1, school: 'McKinney North', gpa: 3.6 }],
    ['caleb', { positions: ['pitcher', 'right_field'], bats: 'left', throws: 'left', level: 'Major', graduationYear: year + 1, school: 'Allen High', gpa: 3.4, heightInches: 74, weightPounds: 185, bio: 'Uncommitted lefty. Fastball, slider, changeup.' }],
    ['ray', { positions: ['first_base', 'outfield'], bats: 'right', throws: 'right', level: 'Rec', pitchStyle: 'slowpitch', openToSub: true, bio: 'Free most Tuesday nights. I show up early and bring the cooler.' }],
    ['anika', { positions: ['catcher', 'infield'], bats: 'right', throws: 'right', pitchStyle: 'fastpitch', openToSub: true }],
    ['rohan', { positions: ['second_base'], bats: 'right', throws: 'right' }],
    ['dana', { bio: 'Head coach of the Frisco Lady Hawks. We teach the short game, and everybody runs.', contactEmail: 'dana@friscoheat.example', contactPhone: '(972) 555-0142', contactVisible: true }],
    ['luis', { bio: 'Hitting lessons for ages 8 and up, with video at every session.', contactEmail: 'luis@ortegahitting.example', contactVisible: true }],
    ['heat', { bio: 'Select fastpitch out of Frisco. Two practices a week and eight tournaments a season.' }],
    ['thunder', { bio: 'Plano’s home for competitive fastpitch. Come watch us play.' }],
    ['elena', { bio: 'I coach the Allen Storm and love a good scrimmage.' }],
    ['marcus', { bio: 'Hitting and strength work for high school players.' }],
    ['margo', { bio: 'Fastpitch pitching lessons, from the first windmill to the rise ball.' }],
  ];
}

export async function seedPeople(demo: Demo): Promise<void> {
  const { context, users } = demo;
  for (const [key, patch] of listProfiles(
    context.clock.now().getUTCFullYear(),
  )) {
    await users[key].patch('/me', patch);
  }
  for (const [followerKey, followeeKeys] of FOLLOWS) {
    for (const followeeKey of followeeKeys) {
      await users[followerKey].post('/follows', {
        followeeId: users[followeeKey].id,
      });
    }
  }
  await seedResumes(demo);
}
