const DATABASE_NAME = "attacca-files";
const OBJECT_STORE_NAME = "files";

interface StoredBlob {
  path: string;
  blob: Blob;
}

export interface BlobDatabase {
  loadBlobs(): Promise<StoredBlob[]>;
  saveBlob(path: string, blob: Blob): Promise<void>;
  deleteBlob(path: string): Promise<void>;
}

/** Blobs by path in IndexedDB, so that the preview's files survive a reload. */
export function openBlobDatabase(): BlobDatabase {
  const database = new Promise<IDBDatabase>((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () => request.result.createObjectStore(OBJECT_STORE_NAME, { keyPath: "path" });
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

  async function runTransaction<Result>(createRequest: (store: IDBObjectStore) => IDBRequest<Result>): Promise<Result> {
    const transaction = (await database).transaction(OBJECT_STORE_NAME, "readwrite");
    const request = createRequest(transaction.objectStore(OBJECT_STORE_NAME));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve(request.result);
      transaction.onabort = () => reject(transaction.error);
    });
  }

  return {
    loadBlobs: () => runTransaction((store) => store.getAll()),
    saveBlob: async (path, blob) => void (await runTransaction((store) => store.put({ path, blob }))),
    deleteBlob: (path) => runTransaction((store) => store.delete(path)),
  };
}
