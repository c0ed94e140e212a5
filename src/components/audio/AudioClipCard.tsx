import type { AudioAttachment } from '../../api/types';

/** A player with the transcript. `onChange` receives a corrected transcript. */
export function AudioClipCard(_props: {
  clip: AudioAttachment;
  onChange?: (clip: AudioAttachment) => void;
  onRemove?: () => void;
}) {
  return null;
}
