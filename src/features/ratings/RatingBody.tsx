import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { StarRow } from '../../components/Stars';
import type { RatingSummary } from '../../services/api/generated';

export function RatingBody({ rating }: { rating: RatingSummary }): ReactElement {
  return (
    <>
      <StarRow stars={rating.stars} />
      {Boolean(rating.comment) && <AppText>{rating.comment}</AppText>}
    </>
  );
}
