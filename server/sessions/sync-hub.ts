import { normalizeJoinCode } from "@/core/sync/join-code";
import {
  type ClientMessage,
  DROP_TIMEOUT_MS,
  type EndReason,
  type ErrorReason,
  parseClientMessage,
  type Role,
  SESSION_NOT_FOUND_MESSAGE,
  type StateMessage,
} from "@/core/sync/protocol";

import { type ClientSocket, Connection } from "./connection";
import type { CancelTimer, SyncHubDependencies } from "./dependencies";
import { FRAME_RATE_WINDOW_MS, JOIN_TIMEOUT_MS, MAX_FRAMES_PER_WINDOW, MAX_STORED_STATES } from "./limits";
import { SyncSession } from "./sync-session";

/** The resolution of every time limit. One sweep costs less than a timer per socket that each ping restarts. */
const SWEEP_INTERVAL_MS = 500;

interface Participant {
  session: SyncSession;
  role: Role;
  token: string;
}

/** The server's side of the protocol, without a transport. */
export class SyncHub {
  /** By join code. */
  private readonly sessions = new Map<string, SyncSession>();
  /** Every open connection, with `null` until it has hosted, joined or resumed. */
  private readonly connections = new Map<Connection, Participant | null>();
  private cancelSweep: CancelTimer | null = null;

  constructor(private readonly dependencies: SyncHubDependencies) {}

  /** The transport passes each frame to `receiveFrame`, and closes the connection when its socket closes. */
  openConnection(socket: ClientSocket): Connection {
    const connection = new Connection(socket, this.dependencies.clock.getMonotonicTimeMs(), this.removeConnection);
    this.connections.set(connection, null);
    this.scheduleSweep();
    return connection;
  }

  /** `text` is `null` for a binary frame. */
  receiveFrame(connection: Connection, text: string | null): void {
    if (!connection.isOpen) return;
    const timeMs = this.dependencies.clock.getMonotonicTimeMs();
    connection.recordFrame(timeMs);
    if (connection.isOverFrameLimit()) {
      connection.sendError("rate-limited", `More than ${MAX_FRAMES_PER_WINDOW} frames in ${FRAME_RATE_WINDOW_MS} ms`);
      connection.close();
      return;
    }
    if (text === null) return connection.sendError("invalid-message", "Expected a text frame");
    const { message, problem } = parseClientMessage(text);
    if (message === null) connection.sendError("invalid-message", problem);
    else if (message.type === "ping") connection.sendMessage({ type: "pong", id: message.id, serverTime: timeMs });
    else this.handleCommand(connection, message);
  }

  getCounts(): { sessionCount: number; connectionCount: number } {
    return { sessionCount: this.sessions.size, connectionCount: this.connections.size };
  }

  shutDown(): void {
    for (const session of this.sessions.values()) this.endSession(session, "server-shutdown");
    for (const connection of this.connections.keys()) connection.close();
    this.cancelSweep?.();
    this.cancelSweep = null;
  }

  private handleCommand(connection: Connection, message: Exclude<ClientMessage, { type: "ping" }>): void {
    const participant = this.connections.get(connection);
    switch (message.type) {
      case "host":
      case "join":
      case "resume":
        if (participant) return connection.sendError("invalid-message", "This socket is already in a session");
        if (message.type === "host") return this.hostSession(connection);
        if (message.type === "join") return this.joinSession(connection, message.code);
        return this.resumeSession(connection, message.code, message.token);
      case "state":
      case "end":
        if (participant?.role !== "leader") {
          return connection.sendError("not-leader", `Only the leader may send "${message.type}"`);
        }
        if (message.type === "state") return this.relayState(connection, participant.session, message);
        return this.endSession(participant.session, "leader-ended");
      case "leave":
        if (participant?.role !== "member") return connection.sendError("invalid-message", 'Only a member may "leave"');
        return participant.session.removeMember(participant.token);
    }
  }

  private hostSession(connection: Connection): void {
    const { clock, secrets, newSessionLimit, logger } = this.dependencies;
    if (newSessionLimit.isExhausted(connection.socket.address)) {
      return connection.sendError("rate-limited", "Too many new sessions from this address");
    }
    newSessionLimit.recordAttempt(connection.socket.address);
    let code = secrets.createJoinCode();
    while (this.sessions.has(code)) code = secrets.createJoinCode();
    const token = secrets.createToken();
    const session = new SyncSession(clock, code, token, connection);
    this.sessions.set(code, session);
    this.connections.set(connection, { session, role: "leader", token });
    connection.sendMessage({ type: "hosted", code, token });
    logger.info(this.getCounts(), "Session started");
  }

  private joinSession(connection: Connection, code: string): void {
    const session = this.sessions.get(normalizeJoinCode(code));
    // An exhausted address is refused a correct code too. Otherwise it could go on guessing.
    if (!session || this.dependencies.failedJoinLimit.isExhausted(connection.socket.address)) {
      return this.refuseJoin(connection, "session-not-found", SESSION_NOT_FOUND_MESSAGE);
    }
    const token = this.dependencies.secrets.createToken();
    connection.sendMessage({ type: "joined", token });
    this.attachParticipant(connection, { session, role: "member", token });
  }

  /** A token cannot be guessed, so a valid one is accepted even from an exhausted address. */
  private resumeSession(connection: Connection, code: string, token: string): void {
    const session = this.sessions.get(normalizeJoinCode(code));
    if (!session) return this.refuseJoin(connection, "session-not-found", SESSION_NOT_FOUND_MESSAGE);
    const role = session.getRole(token);
    if (!role) return this.refuseJoin(connection, "invalid-token", "The token is unknown, revoked or expired");
    connection.sendMessage({ type: "resumed", role });
    this.attachParticipant(connection, { session, role, token });
  }

  private refuseJoin(connection: Connection, reason: ErrorReason, message: string): void {
    const { failedJoinLimit } = this.dependencies;
    if (failedJoinLimit.isExhausted(connection.socket.address)) {
      return connection.sendError("rate-limited", "Too many failed joins from this address");
    }
    failedJoinLimit.recordAttempt(connection.socket.address);
    connection.sendError(reason, message);
  }

  private attachParticipant(connection: Connection, participant: Participant): void {
    this.connections.set(connection, participant);
    participant.session.attachConnection(participant.token, connection);
  }

  private relayState(connection: Connection, session: SyncSession, state: StateMessage): void {
    const isRelayed = session.publishState(state);
    if (!isRelayed) connection.sendError("rate-limited", `More than ${MAX_STORED_STATES} current and pending states`);
  }

  private endSession(session: SyncSession, reason: EndReason): void {
    this.sessions.delete(session.code);
    session.end(reason);
    this.dependencies.logger.info({ reason, ...this.getCounts() }, "Session ended");
  }

  private readonly removeConnection = (connection: Connection): void => {
    const participant = this.connections.get(connection);
    this.connections.delete(connection);
    if (participant?.role === "member") participant.session.publishMemberCount();
  };

  private scheduleSweep(): void {
    this.cancelSweep ??= this.dependencies.clock.startTimeout(() => this.enforceTimeLimits(), SWEEP_INTERVAL_MS);
  }

  private enforceTimeLimits(): void {
    const timeMs = this.dependencies.clock.getMonotonicTimeMs();
    for (const [connection, participant] of this.connections) {
      const isSilent = timeMs - connection.lastFrameTimeMs >= DROP_TIMEOUT_MS;
      const hasNeverJoined = !participant && timeMs - connection.openTimeMs >= JOIN_TIMEOUT_MS;
      if (isSilent || hasNeverJoined) connection.close();
    }
    for (const session of this.sessions.values()) {
      const endReason = session.getDueEndReason();
      if (endReason) this.endSession(session, endReason);
      else session.removeTimedOutMembers();
    }
    this.cancelSweep = null;
    if (this.connections.size > 0 || this.sessions.size > 0) this.scheduleSweep();
  }
}
