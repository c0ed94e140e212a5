import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, IconButton, type SheetAction } from '../ui';

interface MenuButtonProps {
  title: string;
  /** Tells two menus of one screen apart. */
  label?: string;
  actions: (SheetAction | false)[];
}

/** The three dots of a header, with their sheet. */
export function MenuButton({ title, label, actions }: MenuButtonProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label={label ?? t('common.moreActions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ActionSheet title={title} actions={actions} onClose={() => setIsOpen(false)} />}
    </>
  );
}
