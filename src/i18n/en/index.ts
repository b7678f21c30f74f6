import { account } from './account';
import { artists } from './artists';
import { auctions } from './auctions';
import { auth } from './auth';
import { blocks } from './blocks';
import { chat } from './chat';
import { commissions } from './commissions';
import { consent } from './consent';
import { core } from './core';
import { errors } from './errors';
import { explore } from './explore';
import { help } from './help';
import { home } from './home';
import { listings } from './listings';
import { moderation } from './moderation';
import { myPage } from './myPage';
import { notifications } from './notifications';
import { photos } from './photos';
import { ratings } from './ratings';
import { savedWorks } from './savedWorks';
import { transactions } from './transactions';
import { wallPreview } from './wallPreview';
import { workDetail } from './workDetail';

export const english = {
  ...core,
  account,
  artists,
  auctions,
  auth,
  blocks,
  chat,
  commissions,
  consent,
  errors,
  explore,
  help,
  home,
  listings,
  moderation,
  myPage,
  notifications,
  photos,
  ratings,
  savedWorks,
  transactions,
  wallPreview,
  workDetail,
};
