/** Paths are relative to the document directory, whose location changes when iOS updates the app. */
export const SCORE_DIRECTORY = "scores";
export const THUMBNAIL_DIRECTORY = "thumbnails";
const ANNOTATION_DIRECTORY = "annotations";
/** Holds one empty marker file, named by score id, for each deletion in progress. */
export const DELETION_DIRECTORY = "deletions";
/** Emptied by the first library load of each launch. Await that load before writing here. */
export const TEMPORARY_DIRECTORY = "temporary";

export function getScorePath(scoreId: string): string {
  return `${SCORE_DIRECTORY}/${scoreId}.pdf`;
}

export function getThumbnailPath(scoreId: string): string {
  return `${THUMBNAIL_DIRECTORY}/${scoreId}.jpg`;
}

export function getAnnotationPath(scoreId: string): string {
  return `${ANNOTATION_DIRECTORY}/${scoreId}.json`;
}

export function getDeletionMarkerPath(scoreId: string): string {
  return `${DELETION_DIRECTORY}/${scoreId}`;
}

export function getTemporaryPath(name: string): string {
  return `${TEMPORARY_DIRECTORY}/${name}`;
}

/** Every file that can belong to a score. Only the PDF is required. */
export function getScoreFilePaths(scoreId: string): string[] {
  return [getScorePath(scoreId), getThumbnailPath(scoreId), getAnnotationPath(scoreId)];
}

/** Returns the score ids in the names of a directory's files, without the names that lack `extension`. */
export function parseScoreIds(fileNames: readonly string[], extension: ".pdf" | ".jpg"): Set<string> {
  return new Set(fileNames.filter((name) => name.endsWith(extension)).map((name) => name.slice(0, -extension.length)));
}
