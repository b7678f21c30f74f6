import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

import type { Category, SaleType, StoredImage } from '../services/api/generated';

/** Titles the Sign in screen, as in "Sign in to follow Sea Studio". */
export interface SignInReason {
  action:
    | 'follow'
    | 'message'
    | 'commission'
    | 'request'
    | 'offer'
    | 'save'
    | 'sell'
    | 'report'
    | 'block';
  name?: string;
}

export type TabParams = {
  Home: undefined;
  Explore:
    | {
        category?: Category;
        saleType?: SaleType;
        sort?: 'newest' | 'endingSoon';
        focusSearch?: boolean;
      }
    | undefined;
  Messages: undefined;
  MyPage: undefined;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;

  WorkDetail: { workId: string };
  ImageViewer: { images: StoredImage[]; initialIndex: number };
  WallPreview: { workId: string };
  OfferHistory: { workId: string };
  MyOffers: undefined;
  SavedWorks: undefined;
  ListingEditor: { workId?: string } | undefined;
  MyListings: { tab?: 'draft' | 'active' | 'sold' | 'ended' } | undefined;

  ArtistProfile: { artistId: string };
  PopularArtists: undefined;
  Following: undefined;

  Transactions: { tab?: 'buying' | 'selling' | 'commissions' } | undefined;
  TransactionDetail: { transactionId: string };
  Rate: { transactionId: string };
  CommissionForm: { artistId: string };
  CommissionDetail: { commissionId: string };
  Chat: { userId: string };

  SignIn: SignInReason | undefined;
  SignUp: undefined;
  ResetPassword: { email?: string } | undefined;
  ChangePassword: undefined;
  EditProfile: undefined;
  Account: undefined;
  DeleteAccount: undefined;
  GuardianConsent: undefined;
  BlockedUsers: undefined;
  Notifications: undefined;
  NotificationSettings: undefined;
  Help: undefined;

  /** `title` and the relative `imageUrl` preview the target. */
  Report: {
    targetType: 'work' | 'message' | 'user' | 'rating';
    targetId: string;
    title: string;
    imageUrl?: string;
  };
  AdminReports: undefined;
};

export type ScreenProps<Name extends keyof RootStackParams> = StackScreenProps<
  RootStackParams,
  Name
>;
export type TabScreenProps<Name extends keyof TabParams> = BottomTabScreenProps<TabParams, Name>;
