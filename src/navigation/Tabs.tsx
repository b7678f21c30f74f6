import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ReactElement, useEffect } from 'react';

import { TabBar } from './TabBar';
import type { ScreenProps, TabParams } from './types';
import { useSessionState } from '../hooks/useSession';
import { ExploreScreen } from '../screens/ExploreScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { MessagesScreen } from '../screens/MessagesScreen';
import { MyPageScreen } from '../screens/MyPageScreen';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs({ navigation }: ScreenProps<'Tabs'>): ReactElement {
  const hasSessionExpired = useSessionState().status === 'expired';
  useEffect(() => {
    if (hasSessionExpired) {
      navigation.navigate('SignIn');
    }
  }, [hasSessionExpired, navigation]);

  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Explore" component={ExploreScreen} />
      <Tab.Screen name="Messages" component={MessagesScreen} />
      <Tab.Screen name="MyPage" component={MyPageScreen} />
    </Tab.Navigator>
  );
}
