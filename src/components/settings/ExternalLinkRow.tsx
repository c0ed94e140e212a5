import { Linking } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { Icon, ListRow, type IconName } from '../ui';

interface ExternalLinkRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  url: string;
}

export function ExternalLinkRow({ url, ...row }: ExternalLinkRowProps) {
  const openUrl = useAction(() => Linking.openURL(url));
  return (
    <ListRow
      {...row}
      trailing={<Icon name="open-outline" size={18} color="muted" />}
      onPress={openUrl.run}
    />
  );
}
