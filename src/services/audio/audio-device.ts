export type AudioDevice = object;
