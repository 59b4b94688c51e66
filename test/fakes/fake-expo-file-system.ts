import { posix } from "node:path";

const DOCUMENT_URI = "file:///container/Documents";

/** The device's files by URI, and its directories. Reset both between tests. */
export const disk = {
  files: new Map<string, Buffer>(),
  directories: new Set<string>(),
  /** Runs before each step that changes a file. Throw from it to simulate a kill. */
  onStep: (): void => {},
};

export const FileMode = { ReadOnly: "r" };

class Entry {
  uri: string;

  constructor(parent: string | Entry, ...segments: string[]) {
    const encodedSegments = segments.flatMap((segment) => segment.split("/")).map(encodeURIComponent);
    this.uri = [typeof parent === "string" ? parent : parent.uri, ...encodedSegments].join("/");
  }
}

export class Directory extends Entry {
  get exists(): boolean {
    return disk.directories.has(this.uri);
  }

  list(): File[] {
    return [...disk.files.keys()].map((uri) => new File(uri)).filter((file) => file.parentDirectory.uri === this.uri);
  }

  create({ idempotent = false } = {}): void {
    if (this.exists && !idempotent) throw new Error(`Directory "${this.uri}" already exists`);
    disk.directories.add(this.uri);
  }

  delete(): void {
    if (!disk.directories.delete(this.uri)) throw new Error(`Directory "${this.uri}" does not exist`);
    for (const uri of disk.files.keys()) if (uri.startsWith(`${this.uri}/`)) disk.files.delete(uri);
  }
}

export const Paths = { document: new Directory(DOCUMENT_URI), availableDiskSpace: null };

/**
 * As in expo-file-system 57: `delete` throws for a missing file, nothing creates a parent directory, `write` is not
 * atomic, and an overwriting copy or move deletes its destination first.
 */
export class File extends Entry {
  get exists(): boolean {
    return disk.files.has(this.uri);
  }

  get name(): string {
    return posix.basename(decodeURIComponent(this.uri));
  }

  get size(): number {
    return disk.files.get(this.uri)?.length ?? 0;
  }

  get parentDirectory(): Directory {
    return new Directory(this.uri.replace(/\/[^/]+$/, ""));
  }

  async text(): Promise<string> {
    return this.readContent().toString();
  }

  open(): { readBytes(byteCount: number): Uint8Array; close(): void } {
    return { readBytes: (byteCount) => this.readContent().subarray(0, byteCount), close() {} };
  }

  write(text: string): void {
    this.writeContent(Buffer.alloc(0));
    this.writeContent(Buffer.from(text));
  }

  delete(): void {
    disk.onStep();
    if (!disk.files.delete(this.uri)) throw new Error(`File "${this.uri}" does not exist`);
  }

  async copy(destination: File, options?: { overwrite: boolean }): Promise<void> {
    this.copyContent(destination, options);
  }

  async move(destination: File, options?: { overwrite: boolean }): Promise<void> {
    this.moveSync(destination, options);
  }

  moveSync(destination: File, options?: { overwrite: boolean }): void {
    this.copyContent(destination, options);
    disk.files.delete(this.uri);
    this.uri = destination.uri;
  }

  private copyContent(destination: File, { overwrite } = { overwrite: false }): void {
    if (destination.exists && !overwrite) throw new Error(`File "${destination.uri}" already exists`);
    if (destination.exists) destination.delete();
    destination.writeContent(this.readContent());
  }

  private readContent(): Buffer {
    const content = disk.files.get(this.uri);
    if (content === undefined) throw new Error(`File "${this.uri}" does not exist`);
    return content;
  }

  private writeContent(content: Buffer): void {
    disk.onStep();
    if (!this.parentDirectory.exists) throw new Error(`The directory of "${this.uri}" does not exist`);
    disk.files.set(this.uri, content);
  }
}
