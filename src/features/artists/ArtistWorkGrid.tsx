import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';

import { WorkGrid } from '../../components/works/WorkGrid';
import { spacing } from '../../constants/theme';
import type { PagedQuery } from '../../hooks/usePagedQuery';
import { useSellAction } from '../../hooks/useSellAction';
import { useSessionState } from '../../hooks/useSession';
import type { WorkSummary } from '../../services/api/generated';

interface ArtistWorkGridProps extends Pick<ScrollViewProps, 'onScroll' | 'refreshControl'> {
  artistId: string;
  query: PagedQuery<WorkSummary>;
  header: ReactElement;
}

export function ArtistWorkGrid({
  artistId,
  header,
  ...gridProps
}: ArtistWorkGridProps): ReactElement {
  const { t } = useTranslation();
  const sellAction = useSellAction();
  const isOwnProfile = useSessionState().userId === artistId;
  return (
    <WorkGrid
      {...gridProps}
      subtitle="medium"
      header={<View style={styles.header}>{header}</View>}
      emptyState={{
        icon: 'images-outline',
        title: t('artists.noWorks'),
        message: t(`artists.profile.${isOwnProfile ? 'ownEmptyMessage' : 'emptyMessage'}`),
        action: isOwnProfile ? sellAction : undefined,
      }}
    />
  );
}

const styles = StyleSheet.create({ header: { marginBottom: spacing.md } });
