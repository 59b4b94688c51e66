import { getTemporaryPath } from "@/core/library/file-layout";
import { createFileNameFromTitle } from "@/core/library/file-names";
import type { Score } from "@/core/library/score";

import type { Services } from "../services";

const SHARE_DIRECTORY = getTemporaryPath("shared-score");

/** Shares a copy named after the title. It stays until the next share or launch, since a recipient can read it late. */
export async function sharePdf(
  { fileStore, fileExchange }: Pick<Services, "fileStore" | "fileExchange">,
  score: Score,
): Promise<void> {
  const path = `${SHARE_DIRECTORY}/${createFileNameFromTitle(score.title)}`;
  await fileStore.deleteDirectory(SHARE_DIRECTORY);
  await fileStore.copyFile(score.fileUri, path);
  await fileExchange.shareFile(path, "pdf");
}
