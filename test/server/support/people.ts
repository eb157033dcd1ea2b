import { requireSuccess } from './apiClient';
import type { TestUser } from './users';

const SECTION_INPUTS = {
  experience: {
    kind: 'playing',
    organization: 'Plano Thunder 16U',
    roleOrPosition: 'Shortstop',
    startYear: 2024,
  },
  games: {
    opponent: 'Allen Storm',
    startAt: '2090-04-10T16:00',
    placeName: 'Heritage Yards',
    homeAway: 'home',
  },
  training: { kind: 'camp', name: 'Lone Star Infield Camp', year: 2024 },
  measurements: {
    kind: 'exit_velocity',
    value: 68,
    measuredOn: '2024-06-01',
    measuredBy: 'Luis Ortega',
  },
};

type SectionName = keyof typeof SECTION_INPUTS;

export function buildSectionInput(section: SectionName, fields = {}) {
  return { ...SECTION_INPUTS[section], ...fields };
}

export function addSectionItem(
  user: TestUser,
  section: SectionName,
  fields = {},
) {
  return requireSuccess(
    user.post(`/${section}`, buildSectionInput(section, fields)),
  );
}

export function followUser(follower: TestUser, followee: { id: string }) {
  return requireSuccess(follower.post('/follows', { followeeId: followee.id }));
}
