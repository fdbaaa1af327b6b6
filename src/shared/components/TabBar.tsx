import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Compass from 'lucide-react-native/icons/compass';
import Luggage from 'lucide-react-native/icons/luggage';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { strings } from '../constants/strings';
import { fonts, sizes } from '../constants/theme';
import { createThemedStyles } from '../theme/createThemedStyles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TABS = [
  { routeName: 'index', label: strings.common.tabs.trips, icon: Luggage },
  { routeName: 'explore', label: strings.common.tabs.explore, icon: Compass },
  { routeName: 'saved', label: strings.common.tabs.saved, icon: Bookmark },
  { routeName: 'postcards', label: strings.common.tabs.postcards, icon: Mail },
  { routeName: 'profile', label: strings.common.tabs.profile, icon: CircleUserRound },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {TABS.map(({ routeName, label, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tab}
          >
            <Icon icon={icon} size={24} color={color} />
            <Text
              color={color}
              maxFontSizeMultiplier={1.2}
              style={[styles.label, isSelected && styles.selectedLabel]}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.surface,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: sizes.button,
    paddingTop: 4,
  },
  label: { fontSize: 11, lineHeight: 14 },
  selectedLabel: { fontFamily: fonts.semibold },
}));
