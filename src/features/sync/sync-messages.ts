import type { LucideIcon } from "lucide-react-native";
import CircleStop from "lucide-react-native/icons/circle-stop";
import Hourglass from "lucide-react-native/icons/hourglass";
import Radio from "lucide-react-native/icons/radio";
import SearchX from "lucide-react-native/icons/search-x";
import ServerOff from "lucide-react-native/icons/server-off";
import Unplug from "lucide-react-native/icons/unplug";
import WifiOff from "lucide-react-native/icons/wifi-off";

import { type Role, SESSION_NOT_FOUND_MESSAGE } from "@/core/sync/protocol";
import type { ConnectFailure, SessionEndReason } from "@/services/sync/sync-client";

export interface SyncMessage {
  icon: LucideIcon;
  title: string;
  description: string;
}

export const OFFLINE_MESSAGE: SyncMessage = {
  icon: WifiOff,
  title: "Sync needs an internet connection",
  description: "Turn on Wi-Fi or mobile data. The metronome, tuner and library work without it.",
};

export const FAILURE_MESSAGES: Record<ConnectFailure, SyncMessage> = {
  unreachable: {
    icon: ServerOff,
    title: "Can't reach the sync server",
    description: "Check your connection and try again. Some networks need you to sign in first.",
  },
  "session-not-found": {
    icon: SearchX,
    title: SESSION_NOT_FOUND_MESSAGE,
    description: "Check the code with your leader. It only works while the session is live.",
  },
  "rate-limited": {
    icon: Hourglass,
    title: "Too many tries",
    description: "There have been too many from this network. Wait up to 10 minutes, then try again.",
  },
};

export const RECONNECTING_MESSAGES: Record<Role, SyncMessage> = {
  leader: {
    icon: Unplug,
    title: "Connection lost",
    description: "Everyone keeps the tempo. After 30 seconds, the session ends.",
  },
  member: {
    icon: Unplug,
    title: "Connection lost",
    description: "You keep the last tempo. After a minute away, you go back to playing solo.",
  },
};

/** For a join link that is opened during another session. */
export const SWITCH_MESSAGES: Record<Role, SyncMessage> = {
  leader: { icon: Radio, title: "You're leading another session", description: "Joining ends it for everyone." },
  member: { icon: Radio, title: "You're in another session", description: "Joining leaves it." },
};

export const END_MESSAGES: Record<SessionEndReason, SyncMessage> = {
  "leader-ended": {
    icon: CircleStop,
    title: "The leader ended the session",
    description: "The metronome is yours again.",
  },
  "leader-timeout": {
    icon: Unplug,
    title: "The leader lost the connection",
    description: "The session ended after 30 seconds without them. You're playing solo until they share a new code.",
  },
  "connection-lost": {
    icon: Unplug,
    title: "You were away for too long",
    description: "The connection didn't come back in time, so you're playing solo.",
  },
  "token-rejected": {
    icon: Unplug,
    title: "You're no longer in the session",
    description: "It ended, or went on without you, while you were away. You're playing solo.",
  },
  expired: {
    icon: Hourglass,
    title: "The session has expired",
    description: "A session lasts 12 hours. The leader can host a new one.",
  },
  "server-shutdown": {
    icon: ServerOff,
    title: "The sync server restarted",
    description: "That ended the session. The leader can host a new one in a moment.",
  },
};
