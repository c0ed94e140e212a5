import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AttachmentCapture } from '../../hooks/useAttachmentCapture';
import { usePlatform } from '../../platform/PlatformContext';
import { spacing } from '../../theme';
import { Card, Icon, Notice, Row, Stack, Text, type IconName } from '../ui';

function CaptureButton(props: { icon: IconName; label: string; onPress: () => void }) {
  return (
    <Card onPress={props.onPress} style={styles.button}>
      <Icon name={props.icon} size={22} color="link" />
      <Text maxFontSizeMultiplier={1.4} variant="captionStrong" color="link" align="center">
        {props.label}
      </Text>
    </Card>
  );
}

interface CaptureBarProps {
  capture: AttachmentCapture;
  /** Adds the Audio button. */
  onRecordAudio?: () => void;
  allowsFiles?: boolean;
}

/** The buttons that attach media, and the reason when an attempt fails. */
export function CaptureBar({ capture, onRecordAudio, allowsFiles }: CaptureBarProps) {
  const { t } = useTranslation();
  const { openSettings } = usePlatform();
  return (
    <Stack>
      <Row align="stretch" wrap>
        <CaptureButton
          icon="camera-outline"
          label={t('entries.capture.camera')}
          onPress={capture.takePhoto}
        />
        <CaptureButton
          icon="images-outline"
          label={t('entries.capture.gallery')}
          onPress={capture.pickPhotos}
        />
        {onRecordAudio && (
          <CaptureButton
            icon="mic-outline"
            label={t('entries.capture.audio')}
            onPress={onRecordAudio}
          />
        )}
        {allowsFiles && (
          <CaptureButton
            icon="attach-outline"
            label={t('entries.capture.file')}
            onPress={capture.pickFiles}
          />
        )}
      </Row>
      {capture.isCameraDenied && (
        <Notice
          tone="warning"
          icon="camera-outline"
          title={t('entries.capture.cameraOff')}
          message={t('errors.camera_denied')}
          action={
            openSettings
              ? { label: t('entries.capture.openSettings'), onPress: () => void openSettings() }
              : undefined
          }
        />
      )}
      {capture.failures.length > 0 && (
        <Notice tone="danger" message={capture.failures.join('\n')} />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexBasis: '21%',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 9,
  },
});
