import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TABS } from '../../navigation/tabs';
import { createStyles, spacing } from '../../theme';
import { Icon, Text, Touchable } from '../ui';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map((tab, index) => {
        const isActive = state.index === index;
        const color = isActive ? 'link' : 'muted';
        return (
          <Touchable
            key={tab.name}
            role="tab"
            aria-selected={isActive}
            onPress={() => navigation.navigate(tab.name)}
            style={styles.tab}
          >
            <Icon name={isActive ? tab.activeIcon : tab.icon} size={24} color={color} />
            <Text variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {t(tab.labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.sm },
}));
