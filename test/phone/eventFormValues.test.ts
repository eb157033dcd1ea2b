import fc from 'fast-check';

import { getMinutesBetween } from '@/utils/dates';
import {
  changeClassLevel,
  changeStart,
  changeType,
  getNewEventValues,
} from '@/utils/eventForm';
import { toEventInput, toEventPatch } from '@/utils/eventRequests';
import { EVENT_TYPES } from '@contract/enums';

const SEED = { seed: 9 };
const user = {
  role: 'player',
  sports: ['softball'],
  classLevel: '16U',
  positions: ['catcher'],
  homePlace: 'Plano, TX',
  homeLat: 33.0512,
  homeLng: -96.7431,
};
const tryout = getNewEventValues('tryout', user);

test('a class prefills untouched ages', () => {
  expect(changeClassLevel(tryout, '12U')).toMatchObject({
    ageMin: 11,
    ageMax: 13,
  });
});

test('a class keeps ages that the user chose', () => {
  const ages = { ageMin: 14, ageMax: 16 };
  expect(changeClassLevel({ ...tryout, ...ages }, '12U')).toMatchObject(ages);
});

test('a sub request defaults to one spot in the user’s class', () => {
  expect(changeType(tryout, 'sub_needed', user)).toMatchObject({
    capacity: '1',
    classLevel: '16U',
    ageMin: 15,
    ageMax: 17,
  });
});

test('an availability post defaults to the player’s first position', () => {
  expect(changeType(tryout, 'sub_available', user).position).toBe('catcher');
});

describe('the start of a sub request', () => {
  afterEach(() => jest.useRealTimers());

  test.each([
    ['14:10', '2027-04-09T18:00'],
    ['18:20', '2027-04-09T19:00'],
    ['21:30', '2027-04-10T18:00'],
  ])('made at %s defaults to %s', (time, startAt) => {
    jest.useFakeTimers({ now: new Date(`2027-04-09T${time}`) });
    const values = getNewEventValues('tryout', user);
    expect(changeType(values, 'sub_needed', user).startAt).toBe(startAt);
  });

  test('stays as the user chose it', () => {
    const values = changeStart(tryout, '2027-05-01T09:00');
    expect(changeType(values, 'sub_needed', user).startAt).toBe(values.startAt);
  });
});

test('a change of type keeps a typed capacity', () => {
  expect(
    changeType({ ...tryout, capacity: '3' }, 'sub_needed', user).capacity,
  ).toBe('3');
});

test('no sequence of type changes puts the home point on a public event', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...EVENT_TYPES), { minLength: 1 }),
      ([firstType, ...laterTypes]) => {
        let values = getNewEventValues(firstType, user);
        for (const type of laterTypes) {
          values = changeType(values, type, user);
        }
        expect(toEventInput(values).lat).toBe(
          values.type === 'sub_available' ? user.homeLat : undefined,
        );
      },
    ),
    SEED,
  );
});

test('moving the start keeps the duration', () => {
  const instants = fc.date({
    min: new Date('2027-01-01'),
    max: new Date('2029-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(instants, instant => {
      const { startAt, endAt } = changeStart(
        tryout,
        instant.toISOString().slice(0, 16),
      );
      expect(getMinutesBetween(startAt, endAt)).toBe(120);
    }),
    SEED,
  );
});

test('a patch holds only the changed fields', () => {
  expect(toEventPatch(tryout, { ...tryout, title: 'Fall tryout' })).toEqual({
    title: 'Fall tryout',
    scope: 'date',
  });
});

test('an emptied capacity is patched to null', () => {
  expect(
    toEventPatch({ ...tryout, capacity: '8' }, tryout).capacity,
  ).toBeNull();
});
