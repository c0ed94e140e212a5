import { create } from 'zustand';

/** One clip plays at a time, and none while recording. Every other player pauses. */
export const usePlaybackStore = create<{ activePlayerId: string | null }>(() => ({
  activePlayerId: null,
}));
