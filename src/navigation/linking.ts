import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';

import type { RootStackParams } from './types';
import type { PushService } from '../services/device/types';

const config: LinkingOptions<RootStackParams>['config'] = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { screens: { Home: '', Explore: 'explore', Messages: 'messages', MyPage: 'my-page' } },
    WorkDetail: 'works/:workId',
    WallPreview: 'works/:workId/wall',
    OfferHistory: 'works/:workId/offers',
    MyOffers: 'my-offers',
    SavedWorks: 'saved',
    ListingEditor: 'editor/:workId?',
    MyListings: 'my-listings',
    ArtistProfile: 'artists/:artistId',
    PopularArtists: 'popular-artists',
    Following: 'following',
    Transactions: 'transactions',
    TransactionDetail: 'transactions/:transactionId',
    Rate: 'transactions/:transactionId/rate',
    CommissionForm: 'artists/:artistId/commission',
    CommissionDetail: 'commissions/:commissionId',
    Chat: 'chat/:userId',
    SignIn: 'sign-in',
    SignUp: 'sign-up',
    ResetPassword: 'reset-password',
    ChangePassword: 'account/password',
    EditProfile: 'edit-profile',
    Account: 'account',
    DeleteAccount: 'account/delete',
    GuardianConsent: 'guardian-consent',
    BlockedUsers: 'blocked',
    Notifications: 'notifications',
    NotificationSettings: 'notification-settings',
    Help: 'help',
    AdminReports: 'admin/reports',
  },
};

/** Opens geolda:// links, which share pages and push notifications carry. */
export function createLinking(push: PushService): LinkingOptions<RootStackParams> {
  let isLaunchUrlConsumed = false;
  return {
    prefixes: ['geolda://'],
    config,
    async getInitialURL() {
      // Navigation remounts after a sign-out, and must not open the launch URL again.
      if (isLaunchUrlConsumed) {
        return null;
      }
      isLaunchUrlConsumed = true;
      return push.getInitialUrl() ?? Linking.getInitialURL();
    },
    subscribe(openUrl) {
      const linkSubscription = Linking.addEventListener('url', ({ url }) => openUrl(url));
      const removeTapListener = push.addTapListener(openUrl);
      return () => {
        linkSubscription.remove();
        removeTapListener();
      };
    },
  };
}
