import type { AudioAdapter } from '../audio';

export function createAudioAdapter(): AudioAdapter {
  return {};
}
