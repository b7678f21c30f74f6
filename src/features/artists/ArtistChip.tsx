import type { WorkDetail } from '../../services/api/generated';

export function ArtistChip(_props: { work: WorkDetail }): null {
  return null;
}
