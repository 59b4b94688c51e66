import { createStore, type StoreApi } from "zustand/vanilla";

export type AnnotationState = object;

export type AnnotationStore = StoreApi<AnnotationState>;

export function createAnnotationStore(dependencies: object): AnnotationStore {
  return createStore<AnnotationState>(() => ({}));
}
