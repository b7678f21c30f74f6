import type { WorkDetail } from '../../services/api/generated';
import { zOfferRequest } from '../../services/api/generated/zod.gen';

export const PRICE_LIMIT = Number(zOfferRequest.shape.amount.maxValue);

/** A work that accepted offers when the server last described it. */
export interface OpenAuction extends WorkDetail {
  currentPrice: number;
  endsAt: string;
  minIncrement: number;
  minimumAmount: number;
}

export function isOpenAuction(work: WorkDetail): work is OpenAuction {
  return work.minimumAmount !== null;
}
