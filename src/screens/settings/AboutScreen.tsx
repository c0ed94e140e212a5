import { useTranslation } from 'react-i18next';

import { ExternalLinkRow } from '../../components/settings/ExternalLinkRow';
import {
  BrandMark,
  Header,
  ListGroup,
  Screen,
  ScrollContent,
  Section,
  Stack,
  Text,
} from '../../components/ui';
import about from './about.json';

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('settings.about.title')} />}>
      <ScrollContent>
        <Stack gap="xs" align="center">
          <BrandMark size={72} />
          <Text variant="title">Jornada</Text>
          <Text variant="secondary" color="secondary" align="center">
            {t('settings.about.tagline')}
          </Text>
          <Text variant="caption" color="muted" selectable>
            {t('settings.about.version', { version: about.version })}
          </Text>
        </Stack>
        <Section title={t('settings.about.licenses')}>
          <ListGroup>
            {about.libraries.map(({ name, license, copyright, url }) => (
              <ExternalLinkRow
                key={name}
                title={name}
                subtitle={[license, copyright].filter(Boolean).join(' · ')}
                url={url}
              />
            ))}
          </ListGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
