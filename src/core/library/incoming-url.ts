/** "Open in" delivers a `file:` URL on iOS and a `content:` URL on Android; any other URL is a link into the app. */
export function isIncomingFileUrl(url: string): boolean {
  return /^(file|content):/i.test(url);
}
