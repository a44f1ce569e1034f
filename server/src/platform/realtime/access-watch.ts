import { repeat } from '../jobs/repeat';
import type { Services } from '../services';
import type { UserSocket } from './realtime';

const POLL_MS = 400;

interface Connected {
  sockets: Set<UserSocket>;
  /** The oldest access version at which one of these sockets was last checked. */
  checkedVersion: number;
}

/**
 * Closes the sockets of people who lost access or changed role. It polls, because the cause may
 * be the command line or another server.
 */
export function watchAccess(services: Services) {
  const byCompany = new Map<string, Connected>();

  async function poll() {
    const companyIds = [...byCompany.keys()];
    if (companyIds.length === 0) return;
    const companies = await services.companies.withIds(companyIds);

    for (const companyId of companyIds) {
      const connected = byCompany.get(companyId);
      const company = companies.find(({ id }) => id === companyId);
      if (!connected || connected.checkedVersion === company?.accessVersion) continue;

      const sockets = [...connected.sockets];
      const active = company?.contractStatus === 'active';
      connected.checkedVersion = company?.accessVersion ?? 0;
      try {
        const roles = active ? await rolesBySession(companyId, sockets) : null;
        for (const socket of sockets) {
          if (roles?.get(socket.data.key.sessionId) !== socket.data.role) socket.disconnect(true);
        }
      } catch (error) {
        connected.checkedVersion = -1;
        throw error;
      }
    }
  }

  async function rolesBySession(companyId: string, sockets: UserSocket[]) {
    const sessionIds = sockets.map((socket) => socket.data.key.sessionId);
    const sessions = await services
      .readerOf(companyId)
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['sessions.id', 'users.role'])
      .where('sessions.id', 'in', sessionIds)
      .where('users.status', '=', 'active')
      .execute();
    return new Map(sessions.map(({ id, role }) => [id, role]));
  }

  return {
    stop: repeat(POLL_MS, services.log, poll),

    add(socket: UserSocket) {
      const { key, accessVersion } = socket.data;
      const connected = byCompany.get(key.companyId) ?? {
        sockets: new Set(),
        checkedVersion: accessVersion,
      };
      connected.checkedVersion = Math.min(connected.checkedVersion, accessVersion);
      connected.sockets.add(socket);
      byCompany.set(key.companyId, connected);

      socket.on('disconnect', () => {
        connected.sockets.delete(socket);
        if (connected.sockets.size === 0) byCompany.delete(key.companyId);
      });
    },
  };
}
