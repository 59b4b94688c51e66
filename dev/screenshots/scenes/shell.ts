import type { Scene } from "../scene";

export const scenes: Scene[] = [
  { name: "shell-not-found", path: "/no-such-screen" },
  { name: "shell-error", path: "/?crash=1" },
];
