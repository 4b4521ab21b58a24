import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import Touchable from '../components/controls/Touchable';
import Icon from '../components/Icon';
import Text from '../components/Text';
import { createThemedStyles } from '../styles/createThemedStyles';
import { sizes } from '../styles/theme';

type TabBarProps = BottomTabBarProps & { icons: Record<string, LucideIcon> };

export default function TabBar({ icons, state, navigation, insets }: TabBarProps): ReactElement {
  const styles = useStyles();

  function handleTabPress({ key, name }: { key: string; name: string }): void {
    // Lets a list scroll to its top when its tab is pressed again.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const icon = icons[route.name];
        const color = index === state.index ? 'accent' : 'secondaryLabel';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={index === state.index}
            onPress={() => handleTabPress(route)}
            style={styles.tab}
          >
            {icon && <Icon icon={icon} size={24} color={color} />}
            <Text variant="badge" color={color} maxFontSizeMultiplier={1.3}>
              {route.name}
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
    justifyContent: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.separator,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    maxWidth: sizes.maxContentWidth / 4,
    height: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
}));
