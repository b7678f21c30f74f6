import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { Touchable } from '../../components/Touchable';
import { spacing, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { createThemedStyles } from '../../context/ThemeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useScreenQuery } from '../../hooks/useScreenQuery';
import { getListingCountsOptions } from '../../services/api/generated/@tanstack/react-query.gen';
import { zListingGroup } from '../../services/api/generated/zod.gen';
import { formatNumber, joinDetails } from '../../utils/format';

export function ListingCountsCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { data: counts } = useScreenQuery(getListingCountsOptions());
  return (
    <Card>
      <SectionHeader
        title={t('listings.list.title')}
        onActionPress={() => navigation.navigate('MyListings')}
      />
      <View style={styles.row}>
        {zListingGroup.options.map((group, index) => {
          const label = t(`workStatuses.${group}`);
          const count = counts && formatNumber(counts[group]);
          return (
            <Fragment key={group}>
              {index > 0 && <View style={styles.separator} />}
              <Touchable
                aria-label={joinDetails(label, count)}
                onPress={() => navigation.navigate('MyListings', { tab: group })}
                style={styles.group}
              >
                <AppText variant="heading">{count ?? '–'}</AppText>
                <AppText variant="caption" color="onSurfaceVariant" isCentered>
                  {label}
                </AppText>
              </Touchable>
            </Fragment>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', paddingBottom: spacing.md },
  group: { flex: 1, minHeight: TOUCH_TARGET_SIZE, alignItems: 'center' },
  separator: { width: 1, marginVertical: 10, backgroundColor: colors.outlineVariant },
}));
