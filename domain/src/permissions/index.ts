export const roles = ['employee', 'manager', 'hr_admin', 'leadership'] as const;
export type Role = (typeof roles)[number];

const holders = {
  /** Set up the company: people, departments, sites, schedules, documents and books. */
  administer: ['hr_admin'],
  /** A manager's rights over everyone below them. */
  leadTeam: ['manager', 'hr_admin', 'leadership'],
  /** See the whole company: the dashboard, all attendance and tasks, the audit log. */
  overseeCompany: ['hr_admin', 'leadership'],
  /** Honour a colleague on the feed. */
  recognise: ['manager', 'hr_admin'],
} satisfies Record<string, Role[]>;

export type Ability = keyof typeof holders;
export const abilities = Object.keys(holders) as Ability[];

export function rolesWith(ability: Ability): Role[] {
  return holders[ability];
}

export function can(person: { role: Role }, ability: Ability): boolean {
  return rolesWith(ability).includes(person.role);
}
