import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TABS } from './tabs';
import type { TabParamList } from './types';
import { AppText } from '../../components/text/AppText';
import { Icon, type IconName } from '../../components/text/Icon';
import { useProfile } from '../../context/SessionContext';
import { useColors } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';

const TAB_BAR_HEIGHT = 64;
const NARROW_SCREEN_WIDTH = 350;

const Tab = createBottomTabNavigator<TabParamList>();

function TabIcon({ icon, isFocused }: { icon: IconName; isFocused: boolean }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.indicator, isFocused && { backgroundColor: colors.primaryContainer }]}>
      <Icon name={icon} color={isFocused ? 'onPrimaryContainer' : 'onSurfaceVariant'} />
    </View>
  );
}

function TabLabel({ label, isFocused }: { label: string; isFocused: boolean }): ReactElement {
  const isNarrow = useWindowDimensions().width < NARROW_SCREEN_WIDTH;
  return (
    <AppText
      variant={isFocused ? 'smallStrong' : 'small'}
      color={isFocused ? 'onPrimaryContainer' : 'onSurfaceVariant'}
      align="center"
      allowFontScaling={false}
      style={[styles.label, isNarrow && styles.narrowLabel]}
    >
      {label}
    </AppText>
  );
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { user } = useProfile();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
        tabBarLabelPosition: 'below-icon',
      }}
    >
      {TABS.filter((tab) => tab.roles.includes(user.role)).map(({ name, component, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            tabBarAccessibilityLabel: t(`navigation.tabs.${name}`),
            tabBarIcon: ({ focused }) => <TabIcon icon={icon} isFocused={focused} />,
            tabBarLabel: ({ focused }) => (
              <TabLabel label={t(`navigation.tabs.${name}`)} isFocused={focused} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.xs, elevation: 0 },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  label: { marginTop: spacing.xs, marginHorizontal: -spacing.sm },
  narrowLabel: { fontSize: 11 },
});
