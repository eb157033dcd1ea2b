import type { ClassLevel, PersonalColor, Role, Sport } from '@contract/enums';
import type { Point } from '@contract/geo';

export const DEMO_TOWNS = {
  plano: { lat: 33.01984, lng: -96.69889 },
  frisco: { lat: 33.15067, lng: -96.82361 },
  allen: { lat: 33.10317, lng: -96.67055 },
  mckinney: { lat: 33.19762, lng: -96.61527 },
  richardson: { lat: 32.94818, lng: -96.72972 },
  prosper: { lat: 33.23623, lng: -96.80111 },
} satisfies Record<string, Point>;

export interface DemoProfile {
  displayName: string;
  sports: Sport[];
  color: PersonalColor;
  age?: number;
  classLevel?: ClassLevel;
}

export interface DemoAccount extends DemoProfile {
  role: Role;
  town: keyof typeof DEMO_TOWNS;
  /** The side panel lists the accounts that have a caption. */
  caption?: string;
}

const SOFTBALL: Sport[] = ['softball'];
const BASEBALL: Sport[] = ['baseball'];
const BOTH_SPORTS: Sport[] = ['baseball', 'softball'];

// prettier-ignore
export const DEMO_ACCOUNTS = {
  maya: { displayName: 'Maya Torres', role: 'player', age: 16, classLevel: '16U', sports: SOFTBALL, town: 'plano', color: 'blue', caption: 'Teen player, 16U shortstop' },
  dana: { displayName: 'Dana Whitfield', role: 'coach', sports: SOFTBALL, town: 'frisco', color: 'maroon', caption: 'Coach running a tryout' },
  priya: { displayName: 'Priya Shah', role: 'parent', sports: BOTH_SPORTS, town: 'plano', color: 'teal', caption: 'Parent of Anika and Rohan' },
  luis: { displayName: 'Luis Ortega', role: 'instructor', sports: BOTH_SPORTS, town: 'plano', color: 'teal', caption: 'Hitting instructor' },
  heat: { displayName: 'Frisco Heat 16U', role: 'team', classLevel: '16U', sports: SOFTBALL, town: 'frisco', color: 'orange', caption: 'Team that needs a sub' },
  ray: { displayName: 'Ray Bollinger', role: 'player', age: 41, classLevel: 'Adult', sports: BOTH_SPORTS, town: 'richardson', color: 'blue', caption: 'Adult player' },
  moderator: { displayName: 'Morgan Ellis', role: 'coach', sports: BOTH_SPORTS, town: 'plano', color: 'purple', caption: 'Moderator' },
  jordan: { displayName: 'Jordan Pike', role: 'player', age: 16, classLevel: '16U', sports: SOFTBALL, town: 'allen', color: 'purple' },
  avery: { displayName: 'Avery Nguyen', role: 'player', age: 15, classLevel: '16U', sports: SOFTBALL, town: 'plano', color: 'teal' },
  marisol: { displayName: 'Marisol Benavides', role: 'player', age: 16, classLevel: '16U', sports: SOFTBALL, town: 'plano', color: 'purple' },
  mara: { displayName: 'Mara Okafor', role: 'player', age: 15, classLevel: '16U', sports: SOFTBALL, town: 'richardson', color: 'orange' },
  tessa: { displayName: 'Tessa Marsh', role: 'player', age: 17, classLevel: '18U', sports: SOFTBALL, town: 'mckinney', color: 'maroon' },
  caleb: { displayName: 'Caleb Brooks', role: 'player', age: 17, classLevel: 'High School', sports: BASEBALL, town: 'allen', color: 'orange' },
  thunder: { displayName: 'Plano Thunder 16U', role: 'team', classLevel: '16U', sports: SOFTBALL, town: 'plano', color: 'blue' },
  marlins: { displayName: 'Frisco Marlins 16U', role: 'team', classLevel: '16U', sports: SOFTBALL, town: 'frisco', color: 'blue' },
  elena: { displayName: 'Elena Martinez', role: 'coach', sports: BOTH_SPORTS, town: 'allen', color: 'orange' },
  marcus: { displayName: 'Marcus Hale', role: 'instructor', sports: BOTH_SPORTS, town: 'plano', color: 'teal' },
  margo: { displayName: 'Margo Kim', role: 'instructor', sports: SOFTBALL, town: 'prosper', color: 'maroon' },
} satisfies Record<string, DemoAccount>;

/** Profiles that `priya` manages. */
// prettier-ignore
export const DEMO_CHILDREN = {
  anika: { displayName: 'Anika Shah', age: 12, classLevel: '12U', sports: SOFTBALL, color: 'purple' },
  rohan: { displayName: 'Rohan Shah', age: 10, classLevel: '10U', sports: BASEBALL, color: 'orange' },
} satisfies Record<string, DemoProfile>;

export function getDemoEmail(accountKey: string): string {
  return `${accountKey}@fullnine.example`;
}
