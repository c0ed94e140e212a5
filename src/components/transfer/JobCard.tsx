import type { ReactNode } from 'react';

import type { Tone } from '../../theme';
import { Card, IconTile, ProgressBar, Row, Stack, Text, type IconName } from '../ui';

interface JobCardProps {
  icon: IconName;
  tone: Tone;
  title: string;
  caption: string;
  /** Shows a progress bar, from 0 to 100. */
  percent?: number;
  children?: ReactNode;
}

/** The state of one import or export. */
export function JobCard({ icon, tone, title, caption, percent, children }: JobCardProps) {
  return (
    <Card>
      <Stack>
        <Row gap="md">
          <IconTile name={icon} tone={tone} size={48} />
          <Stack gap="xxs" fill>
            <Text variant="header" aria-live="polite">
              {title}
            </Text>
            <Text variant="caption" color="muted" numberOfLines={2}>
              {caption}
            </Text>
          </Stack>
          {percent !== undefined && (
            <Text variant="secondary" color="muted" isNumeric>
              {percent}%
            </Text>
          )}
        </Row>
        {percent !== undefined && <ProgressBar fraction={percent / 100} label={title} />}
        {children}
      </Stack>
    </Card>
  );
}
