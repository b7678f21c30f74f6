import { createStackNavigator, TransitionPresets } from '@react-navigation/stack';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Tabs } from './Tabs';
import type { RootStackParams } from './types';
import { AccountScreen } from '../screens/AccountScreen';
import { AdminReportsScreen } from '../screens/AdminReportsScreen';
import { ArtistProfileScreen } from '../screens/ArtistProfileScreen';
import { BlockedUsersScreen } from '../screens/BlockedUsersScreen';
import { ChangePasswordScreen } from '../screens/ChangePasswordScreen';
import { ChatScreen } from '../screens/ChatScreen';
import { CommissionDetailScreen } from '../screens/CommissionDetailScreen';
import { CommissionFormScreen } from '../screens/CommissionFormScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { EditProfileScreen } from '../screens/EditProfileScreen';
import { FollowingScreen } from '../screens/FollowingScreen';
import { GuardianConsentScreen } from '../screens/GuardianConsentScreen';
import { HelpScreen } from '../screens/HelpScreen';
import { ImageViewerScreen } from '../screens/ImageViewerScreen';
import { ListingEditorScreen } from '../screens/ListingEditorScreen';
import { MyListingsScreen } from '../screens/MyListingsScreen';
import { MyOffersScreen } from '../screens/MyOffersScreen';
import { NotificationSettingsScreen } from '../screens/NotificationSettingsScreen';
import { NotificationsScreen } from '../screens/NotificationsScreen';
import { OfferHistoryScreen } from '../screens/OfferHistoryScreen';
import { PopularArtistsScreen } from '../screens/PopularArtistsScreen';
import { RateScreen } from '../screens/RateScreen';
import { ReportScreen } from '../screens/ReportScreen';
import { ResetPasswordScreen } from '../screens/ResetPasswordScreen';
import { SavedWorksScreen } from '../screens/SavedWorksScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { SignUpScreen } from '../screens/SignUpScreen';
import { TransactionDetailScreen } from '../screens/TransactionDetailScreen';
import { TransactionsScreen } from '../screens/TransactionsScreen';
import { WallPreviewScreen } from '../screens/WallPreviewScreen';
import { WorkDetailScreen } from '../screens/WorkDetailScreen';

const Stack = createStackNavigator<RootStackParams>();

export function RootStack(): ReactElement {
  const animation = useReducedMotion() ? 'none' : undefined;
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        cardStyle: styles.card,
        animation,
        // The default disables swipe back when `animation` is 'none'.
        gestureEnabled: Platform.OS === 'ios',
      }}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen
        name="WorkDetail"
        component={WorkDetailScreen}
        getId={({ params }) => params.workId}
      />
      <Stack.Screen name="OfferHistory" component={OfferHistoryScreen} />
      <Stack.Screen name="MyOffers" component={MyOffersScreen} />
      <Stack.Screen name="SavedWorks" component={SavedWorksScreen} />
      <Stack.Screen name="MyListings" component={MyListingsScreen} />
      <Stack.Screen
        name="ArtistProfile"
        component={ArtistProfileScreen}
        getId={({ params }) => params.artistId}
      />
      <Stack.Screen name="PopularArtists" component={PopularArtistsScreen} />
      <Stack.Screen name="Following" component={FollowingScreen} />
      <Stack.Screen name="Transactions" component={TransactionsScreen} />
      <Stack.Screen
        name="TransactionDetail"
        component={TransactionDetailScreen}
        getId={({ params }) => params.transactionId}
      />
      <Stack.Screen
        name="CommissionDetail"
        component={CommissionDetailScreen}
        getId={({ params }) => params.commissionId}
      />
      <Stack.Screen name="Chat" component={ChatScreen} getId={({ params }) => params.userId} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="GuardianConsent" component={GuardianConsentScreen} />
      <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
      <Stack.Screen name="AdminReports" component={AdminReportsScreen} />
      <Stack.Group
        screenOptions={{ ...TransitionPresets.ModalSlideFromBottomIOS, gestureEnabled: false }}
      >
        <Stack.Screen name="ImageViewer" component={ImageViewerScreen} />
        <Stack.Screen name="WallPreview" component={WallPreviewScreen} />
        <Stack.Screen name="ListingEditor" component={ListingEditorScreen} />
        <Stack.Screen name="Rate" component={RateScreen} />
        <Stack.Screen
          name="CommissionForm"
          component={CommissionFormScreen}
          getId={({ params }) => params.artistId}
        />
        <Stack.Screen name="SignIn" component={SignInScreen} />
      </Stack.Group>
      <Stack.Screen
        name="Report"
        component={ReportScreen}
        options={{ presentation: 'transparentModal' }}
      />
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
