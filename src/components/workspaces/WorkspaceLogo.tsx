import type { Workspace } from '../../api/types';
import { radius, useColors } from '../../theme';
import { MediaImage } from '../media/MediaImage';
import { BrandMark } from '../ui';

export function WorkspaceLogo({
  workspace,
  size,
}: {
  workspace: Pick<Workspace, 'id' | 'logo'>;
  size: number;
}) {
  const colors = useColors();
  if (!workspace.logo) {
    return <BrandMark size={size} />;
  }
  // Logos are drawn for white paper.
  const style = {
    width: size,
    height: size,
    borderRadius: radius.sm,
    backgroundColor: colors.onPrimary,
  };
  return (
    <MediaImage
      workspaceId={workspace.id}
      mediaId={workspace.logo.id}
      contentFit="contain"
      style={style}
    />
  );
}
