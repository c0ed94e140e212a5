import { useTranslation } from 'react-i18next';

import { IconTile, Row, Stack, Text } from '../ui';

const BENEFITS = [
  { name: 'logbooks', icon: 'book' },
  { name: 'people', icon: 'people' },
  { name: 'storage', icon: 'images' },
] as const;

export function ProBenefits() {
  const { t } = useTranslation();
  return (
    <Stack>
      {BENEFITS.map(({ name, icon }) => (
        <Row key={name} gap="md">
          <IconTile name={icon} tone="violet" size={34} />
          <Text variant="secondary">{t(`billing.benefits.${name}`)}</Text>
        </Row>
      ))}
    </Stack>
  );
}
