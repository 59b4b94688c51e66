import { isIncomingFileUrl } from "@/core/library/incoming-url";

/** Keeps the router from matching an "Open in" URL as a route. `ImportHost` receives the file itself. */
export function redirectSystemPath({ path }: { path: string }): string {
  return isIncomingFileUrl(path) ? "/library" : path;
}
