import { useTranslation } from 'react-i18next';

import type { MediaReference } from '../../api/types';
import { LOGO_MAX_EDGE } from '../../domain/limits';
import { useAction } from '../../hooks/useAction';
import { useAccount } from '../../store/contexts';
import { Button, Field, IconTile, Row } from '../ui';
import { WorkspaceLogo } from './WorkspaceLogo';

const PREVIEW_SIZE = 56;

interface LogoFieldProps {
  workspaceId: string;
  logo: MediaReference | null;
  hint: string;
  onChange: (logo: MediaReference | null) => void;
}

export function LogoField({ workspaceId, logo, hint, onChange }: LogoFieldProps) {
  const { t } = useTranslation();
  const { platform, media } = useAccount();
  const chooseLogo = useAction(async () => {
    const [file] = await platform.photos.pickPhotos(1);
    if (file) {
      onChange(
        await media.importFile(
          await platform.photos.prepareImage(file, { maxEdge: LOGO_MAX_EDGE, format: 'png' }),
        ),
      );
    }
  });
  return (
    <Field label={t('workspaces.logo')} hint={hint}>
      <Row gap="md" wrap>
        {logo ? (
          <WorkspaceLogo workspace={{ id: workspaceId, logo }} size={PREVIEW_SIZE} />
        ) : (
          <IconTile name="image-outline" tone="neutral" size={PREVIEW_SIZE} />
        )}
        <Button
          variant="secondary"
          size="compact"
          label={logo ? t('workspaces.changeLogo') : t('workspaces.chooseLogo')}
          isBusy={chooseLogo.isBusy}
          onPress={chooseLogo.run}
        />
        {logo && (
          <Button
            variant="dangerLink"
            size="compact"
            label={t('common.remove')}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
    </Field>
  );
}
