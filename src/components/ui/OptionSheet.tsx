import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { normalizeText } from '../../domain/text';
import { Button } from './Button';
import { ListGroup } from './Card';
import type { IconName } from './Icon';
import { ChoiceRow, ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { TextField } from './TextField';

const SEARCH_THRESHOLD = 8;
const MAX_VISIBLE_OPTION_COUNT = 60;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> {
  title: string;
  subtitle?: string;
  options: Option<Value>[];
  selectedValues: Value[];
  /** Called with the pressed option. A single choice then closes the sheet. */
  onSelect: (value: Value) => void;
  allowsMultiple?: boolean;
  /** Replaces the Done button of a multiple choice. */
  footer?: ReactNode;
  onClose: () => void;
}

/** Picks from a list, with a search box when the list is long. */
export function OptionSheet<Value extends string | null>({
  options,
  selectedValues,
  onSelect,
  allowsMultiple,
  footer,
  ...sheet
}: OptionSheetProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const normalizedQuery = normalizeText(query);
  const matches = options.filter(option => normalizeText(option.label).includes(normalizedQuery));

  function selectOption(value: Value) {
    onSelect(value);
    if (!allowsMultiple) {
      sheet.onClose();
    }
  }

  return (
    <Sheet
      {...sheet}
      footer={
        footer ??
        (allowsMultiple && <Button fill label={t('common.done')} onPress={sheet.onClose} />)
      }
    >
      {options.length > SEARCH_THRESHOLD && (
        <TextField
          hidesLabel
          icon="search-outline"
          label={t('common.search')}
          placeholder={t('common.search')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {matches.length === 0 ? (
        <Text color="muted" align="center">
          {t('common.noMatches')}
        </Text>
      ) : (
        <ListGroup>
          {matches.slice(0, MAX_VISIBLE_OPTION_COUNT).map(option => (
            <ChoiceRow
              key={String(option.value)}
              control={allowsMultiple ? 'checkbox' : 'radio'}
              title={option.label}
              subtitle={option.description}
              icon={option.icon}
              leading={option.leading}
              isChecked={selectedValues.includes(option.value)}
              onPress={() => selectOption(option.value)}
            />
          ))}
        </ListGroup>
      )}
      {matches.length > MAX_VISIBLE_OPTION_COUNT && (
        <Text variant="caption" color="muted" align="center">
          {t('common.searchForMore')}
        </Text>
      )}
    </Sheet>
  );
}

export interface SheetAction {
  label: string;
  icon: IconName;
  description?: string;
  onPress: () => void;
  isDestructive?: boolean;
  disabled?: boolean;
}

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  /** `false` leaves out an action that the user may not take. */
  actions: (SheetAction | false)[];
  onClose: () => void;
}

/** A menu. It closes before the chosen action runs. */
export function ActionSheet({ actions, ...sheet }: ActionSheetProps) {
  return (
    <Sheet {...sheet}>
      <ListGroup>
        {actions
          .filter(action => action !== false)
          .map(({ label, description, onPress, ...row }) => (
            <ListRow
              {...row}
              key={label}
              title={label}
              subtitle={description}
              trailing={null}
              onPress={() => {
                sheet.onClose();
                onPress();
              }}
            />
          ))}
      </ListGroup>
    </Sheet>
  );
}
