export function ReaderHost(): null {
  return null;
}
