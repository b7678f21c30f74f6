import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../components/IconButton';
import { Screen } from '../components/layout/Screen';
import { ScreenHeader } from '../components/layout/ScreenHeader';
import { AuthGuard } from '../components/states/AuthGuard';
import { ListingList } from '../features/listings/ListingList';
import { useOpenEditor } from '../hooks/useOpenEditor';
import type { ScreenProps } from '../navigation/types';
import { zListingGroup } from '../services/api/generated/zod.gen';

export function MyListingsScreen({ navigation, route }: ScreenProps<'MyListings'>): ReactElement {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const sellButton = (
    <IconButton icon="add" label={t('listings.sellWork')} onPress={() => openEditor()} />
  );
  return (
    <Screen
      header={
        <ScreenHeader title={t('listings.list.title')} actions={sellButton} hasBorder={false} />
      }
    >
      <AuthGuard icon="color-palette-outline" title={t('listings.list.guestTitle')}>
        <ListingList
          group={zListingGroup.catch('active').parse(route.params?.tab)}
          onGroupChange={(tab) => navigation.setParams({ tab })}
        />
      </AuthGuard>
    </Screen>
  );
}
