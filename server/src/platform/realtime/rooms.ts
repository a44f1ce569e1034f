import type { Ability } from '@allone/domain/permissions';

/** Who in a company is told: these users, everyone, or everyone with an ability. */
export type Audience = readonly string[] | 'everyone' | Ability;

// Each room's name starts with its company, so no id can reach a socket of another.
export function roomsOf(companyId: string, audience: Audience): string[] {
  if (typeof audience === 'string') return [`${companyId} ${audience}`];
  return audience.map((userId) => `${companyId} user ${userId}`);
}

export function channelRoom(companyId: string, channel: string) {
  return `${companyId} channel ${channel}`;
}
