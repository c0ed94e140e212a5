import type { AudioAttachment } from '../../api/types';

/** Records a clip, stores it on the device and hands over its attachment. */
export function AudioRecorderSheet(_props: {
  onRecorded: (clip: AudioAttachment) => void;
  onClose: () => void;
}) {
  return null;
}
