import { fakeServer } from './fakeServer';
import { createUserSummary, createWork } from './fixtures';
import type {
  CommissionDetail,
  OwnRating,
  TransactionDetail,
} from '../../src/services/api/generated';

export const EVENT_TIME = '2026-03-01T09:00:00Z';

export const SELLER_VIEW = {
  role: 'seller',
  counterparty: createUserSummary({ id: 'buyer-2', displayName: 'Quiet Flat' }),
} as const;

export const PROMISED_FIELDS: Partial<TransactionDetail> = {
  state: 'promised',
  promisedAt: EVENT_TIME,
  expiresAt: null,
  allowedActions: ['cancel', 'complete'],
};

export const COMPLETED_FIELDS: Partial<TransactionDetail> = {
  ...PROMISED_FIELDS,
  state: 'completed',
  completedAt: EVENT_TIME,
  allowedActions: ['rate'],
};

/** A purchase request for createWork() as its buyer sees it. */
export function createTransaction(overrides: Partial<TransactionDetail> = {}): TransactionDetail {
  return {
    id: 'transaction-1',
    origin: 'purchase',
    workId: 'work-1',
    work: createWork(),
    commissionId: null,
    commissionDescription: null,
    commissionBudget: null,
    buyerId: 'buyer-1',
    sellerId: 'artist-1',
    role: 'buyer',
    counterparty: createUserSummary(),
    amount: 50_000,
    state: 'requested',
    allowedActions: ['cancel'],
    createdAt: EVENT_TIME,
    updatedAt: EVENT_TIME,
    expiresAt: '2026-03-04T09:00:00Z',
    promisedAt: null,
    buyerCompletedAt: null,
    sellerCompletedAt: null,
    completedAt: null,
    declineReason: null,
    cancelReason: null,
    cancelledById: null,
    ownRating: null,
    receivedRating: null,
    ...overrides,
  };
}

export function serveTransaction(overrides: Partial<TransactionDetail> = {}): void {
  fakeServer.setRoute('GET /transactions/transaction-1', () => createTransaction(overrides));
}

export function createRating(overrides: Partial<OwnRating> = {}): OwnRating {
  return {
    id: 'rating-1',
    stars: 4,
    comment: 'Well packed',
    isHidden: false,
    createdAt: EVENT_TIME,
    editableUntil: '2026-03-08T09:00:00Z',
    ...overrides,
  };
}

/** A sent commission as its buyer sees it. */
export function createCommission(overrides: Partial<CommissionDetail> = {}): CommissionDetail {
  return {
    id: 'commission-1',
    buyerId: 'buyer-1',
    artistId: 'artist-1',
    role: 'buyer',
    counterparty: createUserSummary(),
    subjectType: 'object',
    description: 'A moon jar',
    cover: null,
    refImages: [],
    refImagePaths: [],
    sizeNote: '40 × 30 cm',
    budget: 300_000,
    deadline: '2026-04-15',
    state: 'sent',
    allowedActions: ['withdraw'],
    quotedPrice: null,
    createdAt: EVENT_TIME,
    transactionId: null,
    transactionState: null,
    ...overrides,
  };
}

export function serveCommission(overrides: Partial<CommissionDetail> = {}): void {
  fakeServer.setRoute('GET /commissions/commission-1', () => createCommission(overrides));
}
