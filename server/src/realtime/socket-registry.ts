import type { WebSocket } from 'ws';
import type { Actor } from '../modules/employees/access.ts';

export const CLOSE_CODES = { serviceRestart: 1012, unauthorized: 4401 } as const;

/** A phone this far behind is disconnected and catches up over HTTP, so its backlog holds no memory. */
const MAX_BUFFERED_BYTES = 1024 * 1024;

/** The open sockets of this process. */
export class SocketRegistry {
  private readonly sessionIdsByEmployee = new Map<string, Map<WebSocket, string>>();

  addSocket(socket: WebSocket, actor: Actor): void {
    const sessionIds = this.sessionIdsByEmployee.get(actor.id) ?? new Map<WebSocket, string>();
    this.sessionIdsByEmployee.set(actor.id, sessionIds.set(socket, actor.sessionId));
    socket.once('close', () => sessionIds.delete(socket));
  }

  sendEvent(employeeIds: string[], event: unknown): void {
    const message = JSON.stringify(event);
    for (const employeeId of employeeIds) {
      for (const socket of this.sessionIdsByEmployee.get(employeeId)?.keys() ?? []) {
        if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
        else socket.send(message);
      }
    }
  }

  closeSessions(endedSessionIds: string[]): void {
    for (const sessionIds of this.sessionIdsByEmployee.values()) {
      for (const [socket, sessionId] of sessionIds) {
        if (endedSessionIds.includes(sessionId)) socket.close(CLOSE_CODES.unauthorized);
      }
    }
  }
}
