import moment from 'moment-timezone';

import type {
  ExperienceKind,
  HomeAway,
  MeasurementKind,
  TrainingKind,
} from '@contract/resume';
import type { Demo, DemoUserKey } from './demoUser';

const DATE_PATTERN = 'YYYY-MM-DD';

// prettier-ignore
const EXPERIENCE: [owner: DemoUserKey, kind: ExperienceKind, organization: string, roleOrPosition: string, startYearsAgo: number, endYearsAgo?: number, notes?: string][] = [
  ['maya', 'playing', 'Plano Thunder 16U', 'Shortstop', 1],
  ['maya', 'playing', 'Allen Aces 14U', 'Second base', 3, 1, 'Team captain. Hit .412 with 31 stolen bases.'],
  ['marisol', 'playing', 'Plano Thunder 16U', 'Pitcher', 2],
  ['avery', 'playing', 'Plano Thunder 16U', 'Left field', 1],
  ['jordan', 'playing', 'Allen Storm', 'Catcher', 2],
  ['mara', 'playing', 'Richardson Rebels', 'Catcher', 3],
  ['tessa', 'playing', 'McKinney Force 18U', 'Center field', 2],
  ['caleb', 'playing', 'North Texas Outlaws', 'Pitcher', 2],
  ['ray', 'playing', 'Richardson Old Gloves', 'First base', 9],
  ['anika', 'playing', 'Plano Fireflies 12U', 'Catcher', 1],
  ['rohan', 'playing', 'Plano Hornets 10U', 'Second base', 1],
  ['dana', 'coaching', 'Frisco Lady Hawks', 'Head coach', 6],
  ['dana', 'playing', 'Red River College', 'Third base', 19, 15, 'Two-time all-conference.'],
  ['elena', 'coaching', 'Allen Storm', 'Head coach', 4],
  ['luis', 'instructing', 'Ortega Hitting Lab', 'Founder', 8],
  ['luis', 'playing', 'Gulf Coast League', 'Outfield', 16, 12],
  ['marcus', 'instructing', 'Hale Performance', 'Hitting', 5],
  ['margo', 'instructing', 'Prosper Pitching Barn', 'Pitching', 7],
  ['heat', 'playing', 'North Texas Fastpitch League', '16U A', 4],
];

// prettier-ignore
const TRAINING: [owner: DemoUserKey, kind: TrainingKind, name: string, yearsAgo: number, notes: string][] = [
  ['maya', 'instructor', 'Marcus Hale', 1, 'Weekly hitting and slapping'],
  ['maya', 'camp', 'Lone Star Infield Camp', 1, 'Footwork and double-play feeds'],
  ['marisol', 'instructor', 'Margo Kim', 0, 'Rise ball and changeup'],
  ['caleb', 'camp', 'North Texas Winter Showcase', 1, ''],
  ['dana', 'camp', 'State Coaches Clinic', 2, 'Practice planning'],
];

// prettier-ignore
const MEASUREMENTS: [owner: DemoUserKey, kind: MeasurementKind, value: number, daysAgo: number, measuredBy: string][] = [
  ['maya', 'exit_velocity', 64, 200, 'Lone Star Infield Camp'],
  ['maya', 'exit_velocity', 68, 12, 'Luis Ortega'],
  ['maya', 'throwing_velocity', 61, 40, 'Plano Thunder 16U'],
  ['maya', 'home_to_first', 2.9, 40, 'Plano Thunder 16U'],
  ['marisol', 'pitch_velocity', 59, 20, 'Margo Kim'],
  ['jordan', 'pop_time', 1.85, 30, 'Elena Martinez'],
  ['mara', 'pop_time', 1.95, 55, 'Richardson Rebels'],
  ['caleb', 'pitch_velocity', 87, 25, 'North Texas Winter Showcase'],
  ['caleb', 'exit_velocity', 91, 25, 'North Texas Winter Showcase'],
  ['caleb', 'sixty_yard_dash', 7.05, 25, 'North Texas Winter Showcase'],
];

const THUNDER: DemoUserKey[] = ['thunder', 'maya', 'marisol', 'avery'];
const HEAT: DemoUserKey[] = ['heat'];

// prettier-ignore
const GAMES: [owners: DemoUserKey[], daysAhead: number, time: string, opponent: string, homeAway: HomeAway, placeName: string][] = [
  [THUNDER, -6, '18:30', 'Wylie Wave', 'home', 'Heritage Yards'],
  [THUNDER, 1, '16:00', 'Allen Storm', 'home', 'Heritage Yards'],
  [THUNDER, 8, '10:00', 'Frisco Heat 16U', 'away', 'Harold Bacchus Park'],
  [THUNDER, 15, '13:30', 'McKinney Force', 'neutral', 'Craig Ranch Ballfields'],
  [['dana'], 9, '14:00', 'Allen Storm', 'home', 'Harold Bacchus Park'],
  [HEAT, 2, '18:00', 'Frisco Marlins 16U', 'away', 'Phillips Community Park'],
  [HEAT, 8, '10:00', 'Plano Thunder 16U', 'home', 'Harold Bacchus Park'],
  [['caleb'], 4, '19:00', 'Denton Drillers', 'home', 'Spirit Park'],
  [['anika'], 3, '17:30', 'Murphy Magic', 'home', 'Carpenter Park'],
  [['rohan'], 5, '09:00', 'Allen Cubs', 'away', 'Celebration Park'],
];

export async function seedResumes({ context, users }: Demo): Promise<void> {
  const today = moment.tz(context.clock.now(), 'America/Chicago');
  const year = today.year();
  const getDate = (dayOffset: number) =>
    today.clone().add(dayOffset, 'days').format(DATE_PATTERN);

  for (const [
    owner,
    kind,
    organization,
    roleOrPosition,
    startYearsAgo,
    endYearsAgo,
    notes,
  ] of EXPERIENCE) {
    const endYear = endYearsAgo === undefined ? null : year - endYearsAgo;
    await users[owner].post('/experience', {
      kind,
      organization,
      roleOrPosition,
      startYear: year - startYearsAgo,
      endYear,
      notes,
    });
  }
  for (const [owner, kind, name, yearsAgo, notes] of TRAINING) {
    await users[owner].post('/training', {
      kind,
      name,
      year: year - yearsAgo,
      notes,
    });
  }
  for (const [owner, kind, value, daysAgo, measuredBy] of MEASUREMENTS) {
    await users[owner].post('/measurements', {
      kind,
      value,
      measuredOn: getDate(-daysAgo),
      measuredBy,
    });
  }
  for (const [
    owners,
    daysAhead,
    time,
    opponent,
    homeAway,
    placeName,
  ] of GAMES) {
    const game = {
      opponent,
      homeAway,
      placeName,
      startAt: `${getDate(daysAhead)}T${time}`,
    };
    await Promise.all(owners.map(owner => users[owner].post('/games', game)));
  }
}
