export default function ReaderRoute(): null {
  return null;
}
