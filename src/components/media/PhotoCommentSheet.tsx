import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isWithinLength } from '../../domain/entries/validation';
import { MAX_COMMENT_LENGTH } from '../../domain/limits';
import { Button, Sheet, TextField } from '../ui';

interface PhotoCommentSheetProps {
  initialComment: string;
  /** Called however the sheet is closed, so that nothing typed is lost. */
  onDone: (comment: string) => void;
}

export function PhotoCommentSheet({ initialComment, onDone }: PhotoCommentSheetProps) {
  const { t } = useTranslation();
  const [comment, setComment] = useState(initialComment);
  const isValid = isWithinLength(comment, MAX_COMMENT_LENGTH);

  function finish() {
    if (isValid) {
      onDone(comment.trim());
    }
  }

  return (
    <Sheet
      title={t('entries.photos.commentTitle')}
      onClose={finish}
      footer={<Button fill label={t('common.done')} onPress={finish} />}
    >
      <TextField
        autoFocus
        multiline
        hidesLabel
        label={t('entries.photos.comment')}
        placeholder={t('entries.photos.commentPlaceholder')}
        value={comment}
        onChangeText={setComment}
        error={isValid ? undefined : t('entries.problems.commentTooLong')}
      />
    </Sheet>
  );
}
