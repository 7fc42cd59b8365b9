import { Tabs } from 'expo-router/js-tabs';
import Landmark from 'lucide-react-native/icons/landmark';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Scan from 'lucide-react-native/icons/scan';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWindowClass } from '@/hooks/useWindowClass';

import { TabBar } from './TabBar';

const TABS = [
  { routeName: '(story)', titleKey: 'common.tabs.story', Icon: ScrollText },
  { routeName: 'games', titleKey: 'common.tabs.games', Icon: Puzzle },
  { routeName: 'hunt', titleKey: 'common.tabs.hunt', Icon: Scan },
  { routeName: 'museum', titleKey: 'common.tabs.museum', Icon: Landmark },
  { routeName: 'profile', titleKey: 'common.tabs.profile', Icon: UserRound },
] as const;

/** Removes the inset that the tab bar covers, so that tab screens do not pad for it again. */
function TabInsets({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const { isLandscape } = useWindowClass();
  const remainingInsets = useMemo(
    () => (isLandscape ? { ...insets, left: 0 } : { ...insets, bottom: 0 }),
    [insets, isLandscape],
  );
  return <SafeAreaInsetsContext value={remainingInsets}>{children}</SafeAreaInsetsContext>;
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const { isLandscape } = useWindowClass();
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabInsets>{children}</TabInsets>}
      screenOptions={{
        headerShown: false,
        freezeOnBlur: true,
        tabBarPosition: isLandscape ? 'left' : 'bottom',
      }}
    >
      {TABS.map(({ routeName, titleKey, Icon }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{
            title: t(titleKey),
            tabBarIcon: ({ color, size }) => <Icon color={color} size={size} />,
          }}
        />
      ))}
    </Tabs>
  );
}
