import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, radius, sizes, spacing } from '../../theme';
import { Field, Touchable } from '../ui';
import { LOGBOOK_ICON_KEYS, LogbookIcon } from './LogbookIcon';

export function LogbookIconPicker({
  icon,
  onChange,
}: {
  icon: string;
  onChange: (icon: string) => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Field label={t('logbooks.form.icon')}>
      <View role="radiogroup" aria-label={t('logbooks.form.icon')} style={styles.grid}>
        {LOGBOOK_ICON_KEYS.map(key => (
          <Touchable
            key={key}
            role="radio"
            aria-label={t(`logbooks.icons.${key}`)}
            aria-checked={key === icon}
            onPress={() => onChange(key)}
            style={[styles.choice, key === icon && styles.selected]}
          >
            <LogbookIcon logbook={{ icon: key }} size={sizes.touchTarget} />
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

/** Two rows of six. */
const GRID_WIDTH = 360;

const useStyles = createStyles(colors => ({
  grid: { maxWidth: GRID_WIDTH, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  choice: { padding: 3, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.lg },
  selected: { borderColor: colors.primary },
}));
