import type { WorkDetail } from '../../services/api/generated';

export function AuctionPanel(_props: { work: WorkDetail }): null {
  return null;
}
