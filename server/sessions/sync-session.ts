import {
  type EndReason,
  LEADER_TIMEOUT_MS,
  MEMBER_TIMEOUT_MS,
  type Role,
  type StateMessage,
  TOKEN_LIFETIME_MS,
} from "@/core/sync/protocol";
import { addState, getCurrentStates } from "@/core/sync/state-history";

import { broadcastMessage, type Connection } from "./connection";
import type { ServerClock } from "./dependencies";
import { MAX_STORED_STATES, MEMBER_COUNT_INTERVAL_MS } from "./limits";
import { createThrottle, type Throttle } from "./throttle";

/** A leader and its members. Each token maps to its latest connection, which stays after a drop to time the resume. */
export class SyncSession {
  private readonly members = new Map<string, Connection>();
  private readonly createTimeMs: number;
  private readonly memberCountThrottle: Throttle;
  /** Ordered by `startAt`. */
  private states: StateMessage[] = [];

  constructor(
    private readonly clock: ServerClock,
    readonly code: string,
    private readonly leaderToken: string,
    private leader: Connection,
  ) {
    this.createTimeMs = clock.getMonotonicTimeMs();
    this.memberCountThrottle = createThrottle(clock, MEMBER_COUNT_INTERVAL_MS, () => {
      const count = [...this.members.values()].filter((member) => member.isOpen).length;
      broadcastMessage(this.getConnections(), { type: "members", count });
    });
  }

  getRole(token: string): Role | null {
    if (token === this.leaderToken) return "leader";
    return this.members.has(token) ? "member" : null;
  }

  /** Gives `token` to `connection`, closes the token's older socket and replays the states. A new token is a member. */
  attachConnection(token: string, connection: Connection): void {
    const olderConnection = token === this.leaderToken ? this.leader : this.members.get(token);
    if (token === this.leaderToken) this.leader = connection;
    else this.members.set(token, connection);
    for (const state of getCurrentStates(this.states, this.clock.getMonotonicTimeMs())) connection.sendMessage(state);
    olderConnection?.close();
    this.publishMemberCount();
  }

  removeMember(token: string): void {
    this.members.get(token)?.close();
    this.members.delete(token);
  }

  removeTimedOutMembers(): void {
    const timeMs = this.clock.getMonotonicTimeMs();
    for (const [token, member] of this.members) {
      if (timeMs - member.lastFrameTimeMs > MEMBER_TIMEOUT_MS) this.removeMember(token);
    }
  }

  publishMemberCount(): void {
    this.memberCountThrottle.requestCall();
  }

  /** Returns `false`, and relays nothing, if too many states are pending. */
  publishState(state: StateMessage): boolean {
    const states = addState(this.states, state, this.clock.getMonotonicTimeMs());
    if (states.length > MAX_STORED_STATES) return false;
    this.states = states;
    broadcastMessage(this.members.values(), state);
    return true;
  }

  /** Returns the time limit that the session has passed, if any. */
  getDueEndReason(): EndReason | null {
    const timeMs = this.clock.getMonotonicTimeMs();
    // The leader's token is the oldest, so no token outlives this limit.
    if (timeMs - this.createTimeMs >= TOKEN_LIFETIME_MS) return "expired";
    return timeMs - this.leader.lastFrameTimeMs > LEADER_TIMEOUT_MS ? "leader-timeout" : null;
  }

  end(reason: EndReason): void {
    this.memberCountThrottle.stop();
    broadcastMessage(this.getConnections(), { type: "ended", reason });
    for (const connection of this.getConnections()) connection.close();
  }

  private getConnections(): Connection[] {
    return [this.leader, ...this.members.values()];
  }
}
