import type { StateMessage } from "./protocol";

/** Returns the state in effect at shared time `timeMs`, then the pending ones. `states` is ordered by `startAt`. */
export function getCurrentStates(states: readonly StateMessage[], timeMs: number): StateMessage[] {
  const startedCount = states.filter(({ startAt }) => startAt <= timeMs).length;
  return states.slice(Math.max(0, startedCount - 1));
}

/** Appends `state`, which replaces every state that starts at or after it, and drops those that are over. */
export function addState(states: readonly StateMessage[], state: StateMessage, timeMs: number): StateMessage[] {
  return [...getCurrentStates(states, timeMs).filter(({ startAt }) => startAt < state.startAt), state];
}
