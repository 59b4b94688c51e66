import type { Page } from "@playwright/test";

import { startClick, submitJoinCode } from "@test/browser/sync-pages";

import { pressButtons, waitForText } from "../../page-actions";
import type { Scene } from "../scene";

const LEADER_PATH = "/sync?syncPeers=members";
const MEMBER_PATH = "/sync?syncPeers=leader";

async function hostSession(page: Page, expectedText = "You are the leader"): Promise<void> {
  await pressButtons(page, "Host session");
  await waitForText(page, expectedText);
}

async function joinSession(page: Page, expectedText = "Following the leader", code = "K7M4QX"): Promise<void> {
  await submitJoinCode(page, code);
  await waitForText(page, expectedText);
}

export const scenes: Scene[] = [
  { name: "sync-start", path: "/sync" },
  { name: "sync-offline", path: "/sync?network=offline" },
  {
    name: "sync-connecting",
    path: `${LEADER_PATH}&syncEvent=unanswered`,
    prepare: (page) => hostSession(page, "Starting"),
  },
  {
    name: "sync-unreachable",
    path: `${LEADER_PATH}&syncEvent=unreachable`,
    prepare: (page) => hostSession(page, "Can't reach"),
  },
  { name: "sync-leader", path: LEADER_PATH, prepare: hostSession },
  {
    name: "sync-leader-playing",
    path: LEADER_PATH,
    async prepare(page) {
      await hostSession(page);
      await startClick(page);
      await page.getByRole("tab", { name: "Sync" }).click();
    },
  },
  {
    name: "sync-leader-reconnecting",
    path: `${LEADER_PATH}&syncEvent=drop`,
    prepare: (page) => hostSession(page, "Connection lost"),
  },
  {
    name: "sync-leader-end",
    path: LEADER_PATH,
    prepare: (page) => hostSession(page).then(() => pressButtons(page, "End")),
  },
  { name: "sync-join", path: MEMBER_PATH, prepare: (page) => pressButtons(page, "Join session") },
  {
    name: "sync-join-wrong-code",
    path: MEMBER_PATH,
    prepare: (page) => joinSession(page, "Session not found", "K7M 4QZ"),
  },
  {
    name: "sync-join-too-many-tries",
    path: `${MEMBER_PATH}&syncEvent=rate-limited`,
    prepare: (page) => joinSession(page, "Too many tries"),
  },
  { name: "sync-member", path: `${MEMBER_PATH}&syncEvent=change`, prepare: (page) => joinSession(page, "140") },
  { name: "sync-member-bluetooth", path: `${MEMBER_PATH}&outputRoute=bluetooth`, prepare: joinSession },
  {
    name: "sync-member-reconnecting",
    path: `${MEMBER_PATH}&syncEvent=drop`,
    prepare: (page) => joinSession(page, "Connection lost"),
  },
  {
    name: "sync-ended",
    path: `${MEMBER_PATH}&syncEvent=end`,
    prepare: (page) => joinSession(page, "The leader ended"),
  },
  {
    name: "sync-member-lost",
    path: `${MEMBER_PATH}&syncEvent=restart`,
    prepare: (page) => joinSession(page, "Join again"),
  },
  {
    name: "sync-leader-lost",
    path: `${LEADER_PATH}&syncEvent=restart`,
    prepare: (page) => hostSession(page, "Host a new session"),
  },
  {
    name: "sync-member-muted",
    path: MEMBER_PATH,
    prepare: (page) => joinSession(page).then(() => page.getByRole("switch", { name: "Mute" }).click()),
  },
  {
    name: "sync-member-waiting",
    path: `${MEMBER_PATH}&syncEvent=stop`,
    prepare: (page) => joinSession(page, "Waiting for"),
  },
  { name: "sync-link", path: "/join/K7M4QX?syncPeers=leader" },
  {
    name: "sync-link-wrong-code",
    path: "/join/K7M4QZ?syncPeers=leader",
    prepare: (page) => pressButtons(page, "Join"),
  },
  { name: "sync-link-invalid", path: "/join/K7" },
  { name: "sync-audio-delay-solo", path: "/audio-delay" },
  {
    name: "sync-audio-delay-member",
    path: `${MEMBER_PATH}&outputRoute=bluetooth`,
    prepare: (page) => joinSession(page).then(() => pressButtons(page, /^Set your audio delay/)),
  },
];
