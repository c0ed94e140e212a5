import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tag } from '../../api/types';
import { UnloadedScreen } from '../../components/entries/UnloadedScreen';
import { TagDot } from '../../components/tags/TagDot';
import { TagSettingsSheet } from '../../components/tags/TagSettingsSheet';
import {
  EmptyState,
  Header,
  ListGroup,
  ListRow,
  Screen,
  ScrollContent,
  Section,
  Text,
  UnavailableScreen,
} from '../../components/ui';
import { useTagColors, useTags } from '../../hooks/useTags';
import { useWorkspace } from '../../store/contexts';

function TagGroup({ tags, onOpen }: { tags: Tag[]; onOpen: (tag: Tag) => void }) {
  const { t } = useTranslation();
  const getTagColor = useTagColors();
  return (
    <ListGroup>
      {tags.map(tag => {
        const isUnsynced = tag.changed_at === 0;
        return (
          <ListRow
            key={tag.id}
            leading={<TagDot color={getTagColor(tag.id)} />}
            title={tag.label}
            subtitle={isUnsynced ? t('tags.unsynced') : undefined}
            onPress={isUnsynced ? undefined : () => onOpen(tag)}
          />
        );
      })}
    </ListGroup>
  );
}

export function TagsScreen() {
  const { t } = useTranslation();
  const { can, workspace } = useWorkspace();
  const query = useTags();
  const [openTag, setOpenTag] = useState<Tag | null>(null);
  if (!can('manage_tags')) {
    return <UnavailableScreen title={t('tags.title')} reason="notAllowed" />;
  }
  if (!query.data) {
    return <UnloadedScreen title={t('tags.title')} query={query} />;
  }
  const activeTags = query.data.filter(tag => !tag.archived);
  const archivedTags = query.data.filter(tag => tag.archived);
  return (
    <Screen header={<Header title={t('tags.title')} subtitle={workspace.name} />}>
      <ScrollContent>
        {query.data.length === 0 ? (
          <EmptyState
            icon="pricetags-outline"
            title={t('tags.empty.title')}
            message={t('tags.empty.message')}
          />
        ) : (
          <Text variant="secondary" color="muted">
            {t('tags.hint')}
          </Text>
        )}
        {activeTags.length > 0 && <TagGroup tags={activeTags} onOpen={setOpenTag} />}
        {archivedTags.length > 0 && (
          <Section title={t('tags.archivedSection')}>
            <TagGroup tags={archivedTags} onOpen={setOpenTag} />
          </Section>
        )}
      </ScrollContent>
      {openTag && <TagSettingsSheet tag={openTag} onClose={() => setOpenTag(null)} />}
    </Screen>
  );
}
