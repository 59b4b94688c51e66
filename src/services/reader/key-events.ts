export type KeyEvents = object;
