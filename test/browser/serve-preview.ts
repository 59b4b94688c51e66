import { startPreviewServer } from "@dev/preview-server";

/** Playwright's global set-up. Its workers read `PREVIEW_URL` when they load the configuration. */
export default async function servePreview(): Promise<() => void> {
  const server = await startPreviewServer();
  process.env.PREVIEW_URL = server.url;
  return server.close;
}
