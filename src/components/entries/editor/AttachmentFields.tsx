import { useState } from 'react';

import type { Attachment } from '../../../api/types';
import { removeAttachment, replaceAttachment } from '../../../domain/entries/attachments';
import type { AttachmentCapture } from '../../../hooks/useAttachmentCapture';
import { AudioClipCard } from '../../audio/AudioClipCard';
import { AudioRecorderSheet } from '../../audio/AudioRecorderSheet';
import { FileList } from '../../files/FileList';
import { CaptureBar } from '../../media/CaptureBar';
import { PhotoStrip } from '../../media/PhotoStrip';
import { FieldError } from '../../ui';
import { useEntryForm } from './useEntryForm';

interface AttachmentFieldsProps {
  capture: AttachmentCapture;
  onAdd: (attachment: Attachment) => void;
}

export function AttachmentFields({ capture, onAdd }: AttachmentFieldsProps) {
  const { values, changeValues, getError } = useEntryForm();
  const [isRecording, setIsRecording] = useState(false);
  const { attachments } = values;

  function remove(attachment: Attachment) {
    changeValues({ attachments: removeAttachment(attachments, attachment) });
  }

  return (
    <>
      <PhotoStrip
        attachments={attachments}
        pendingCount={capture.pendingCount}
        onChange={newAttachments => changeValues({ attachments: newAttachments })}
      />
      {attachments
        .filter(attachment => attachment.type === 'audio')
        .map(clip => (
          <AudioClipCard
            key={clip.id}
            clip={clip}
            onChange={changed =>
              changeValues({ attachments: replaceAttachment(attachments, changed) })
            }
            onRemove={() => remove(clip)}
          />
        ))}
      <FileList attachments={attachments} onRemove={remove} />
      <CaptureBar capture={capture} allowsFiles onRecordAudio={() => setIsRecording(true)} />
      <FieldError message={getError('attachments')} />
      {isRecording && (
        <AudioRecorderSheet
          onRecorded={clip => {
            setIsRecording(false);
            onAdd(clip);
          }}
          onClose={() => setIsRecording(false)}
        />
      )}
    </>
  );
}
