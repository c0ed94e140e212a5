export type AudioAdapter = Record<string, never>;
