import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Logbook } from '../../api/types';
import { hasCriteria, type EntryFilter } from '../../domain/entries/filter';
import { useAction } from '../../hooks/useAction';
import { useEntryCount } from '../../hooks/useEntries';
import { useIsOnline } from '../../hooks/useSyncStatus';
import { useWorkspace } from '../../store/contexts';
import { showToast } from '../../store/feedbackStore';
import { createStyles, spacing, useIsWide } from '../../theme';
import { OfflineStrip } from '../sync/OfflineStrip';
import { Button, Header, IconButton, ProgressBar, Stack, Text, type SheetAction } from '../ui';
import { MenuButton } from './MenuButton';

interface EntryListHeaderProps {
  logbook: Logbook;
  filter: EntryFilter;
  /** Of the whole logbook. Undefined while loading. */
  entryCount: number | undefined;
  /** Shows the wide layout's button. */
  onAddEntry?: () => void;
}

export function EntryListHeader({ logbook, filter, entryCount, onAddEntry }: EntryListHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { can, media, workspace } = useWorkspace();
  const isWide = useIsWide();
  const isOnline = useIsOnline();
  const matchCount = useEntryCount(hasCriteria(filter) ? filter : null);
  const [downloadedFraction, setDownloadedFraction] = useState(0);
  const logbookId = logbook.id;

  const download = useAction(async () => {
    setDownloadedFraction(0);
    await media.downloadLogbook(workspace.id, logbookId, setDownloadedFraction);
    showToast({ message: t('entries.list.downloaded') });
  });

  function getSubtitle(): string | undefined {
    if (!entryCount) {
      return entryCount === 0 ? t('entries.list.noEntries') : undefined;
    }
    const total = t('common.entryCount', { count: entryCount });
    return matchCount === undefined
      ? total
      : t('entries.list.matchCount', { matches: matchCount, total });
  }

  const actions: (SheetAction | false)[] = [
    {
      label: t('stock.title'),
      icon: 'cube-outline',
      onPress: () => navigation.navigate('Stock', { logbookId }),
    },
    can('transfer_data') &&
      !logbook.archived && {
        label: t('entries.list.menu.import'),
        icon: 'grid-outline',
        onPress: () => navigation.navigate('ImportEntries', { logbookId }),
      },
    {
      label: t('entries.list.menu.access'),
      icon: 'people-outline',
      onPress: () => navigation.navigate('LogbookAccess', { logbookId }),
    },
    {
      label: t('entries.list.menu.deleted'),
      icon: 'trash-outline',
      onPress: () => navigation.navigate('DeletedEntries', { logbookId }),
    },
    {
      label: t('entries.list.menu.download'),
      description: isOnline
        ? t('entries.list.menu.downloadHint')
        : t('entries.list.menu.needsConnection'),
      icon: 'cloud-download-outline',
      disabled: !isOnline || download.isBusy,
      onPress: download.run,
    },
    can('manage_tags') && {
      label: t('tags.title'),
      icon: 'pricetags-outline',
      onPress: () => navigation.navigate('Tags'),
    },
    can('manage_logbooks') && {
      label: t('logbooks.form.editTitle'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('LogbookForm', { logbookId }),
    },
  ];

  const openReportBuilder = () => navigation.navigate('ReportBuilder', { filter });
  // Beside the button that adds an entry, a label would crowd out the logbook's name.
  const reportButton = isWide ? (
    <IconButton
      icon="document-text-outline"
      color="link"
      label={t('entries.list.report')}
      onPress={openReportBuilder}
    />
  ) : (
    <Button
      size="compact"
      variant="link"
      icon="document-text-outline"
      label={t('entries.list.report')}
      onPress={openReportBuilder}
    />
  );

  return (
    <>
      <Header title={logbook.name} subtitle={getSubtitle()} leading={isWide ? 'none' : 'back'}>
        {entryCount !== 0 && reportButton}
        {onAddEntry && (
          <Button
            size="compact"
            icon="add"
            label={t('entries.entry')}
            accessibilityLabel={t('entries.list.add')}
            onPress={onAddEntry}
          />
        )}
        <MenuButton title={logbook.name} actions={actions} />
      </Header>
      <OfflineStrip />
      {download.isBusy && (
        <Stack gap="sm" style={styles.download}>
          <Text variant="caption" color="secondary">
            {t('entries.list.downloading')}
          </Text>
          <ProgressBar fraction={downloadedFraction} label={t('entries.list.downloading')} />
        </Stack>
      )}
    </>
  );
}

const useStyles = createStyles(colors => ({
  download: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
  },
}));
