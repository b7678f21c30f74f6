import { t } from 'i18next';

import type { TransactionDetail } from '../../services/api/generated';
import { formatUserName } from '../../utils/format';
import { formatDate } from '../../utils/formatTime';

export interface TimelineStep {
  status: 'done' | 'current' | 'upcoming' | 'failed';
  title: string;
  time?: string;
  detail?: string;
}

function getRequestStep({ origin, createdAt }: TransactionDetail): TimelineStep | null {
  if (origin === 'commission') {
    return null;
  }
  const title = t(`transactions.timeline.${origin === 'auction' ? 'auctionWon' : 'requested'}`);
  return { status: 'done', title, time: createdAt };
}

function getPromiseStep(transaction: TransactionDetail, name: string): TimelineStep {
  const { origin, role, promisedAt, expiresAt } = transaction;
  if (promisedAt === null) {
    return {
      status: 'current',
      title: t(`transactions.timeline.awaitingPromise.${role}`, { name }),
      detail: t('transactions.timeline.expiry', { date: formatDate(expiresAt, 'dateTime') }),
    };
  }
  const title =
    origin === 'commission'
      ? t('transactions.timeline.commissionAccepted')
      : t(`transactions.timeline.promised.${role}`, { name });
  return { status: 'done', title, time: promisedAt };
}

function describeCompletionMarks(transaction: TransactionDetail, name: string): string {
  const { role, buyerCompletedAt, sellerCompletedAt } = transaction;
  if (!buyerCompletedAt && !sellerCompletedAt) {
    return t('transactions.timeline.markedByNeither');
  }
  const viewerCompletedAt = role === 'buyer' ? buyerCompletedAt : sellerCompletedAt;
  const key = viewerCompletedAt ? 'markedByViewer' : 'markedByCounterparty';
  return t(`transactions.timeline.${key}`, { name });
}

function getDeliveryStep(transaction: TransactionDetail, name: string): TimelineStep {
  const { state, completedAt } = transaction;
  if (completedAt) {
    return { status: 'done', title: t('transactions.timeline.completed'), time: completedAt };
  }
  const title = t('transactions.timeline.delivery');
  return state === 'promised'
    ? { status: 'current', title, detail: describeCompletionMarks(transaction, name) }
    : { status: 'upcoming', title };
}

function getRatingStep(transaction: TransactionDetail): TimelineStep | null {
  const { state, ownRating, allowedActions } = transaction;
  if (ownRating) {
    return { status: 'done', title: t('transactions.timeline.rated'), time: ownRating.createdAt };
  }
  const title = t('transactions.timeline.rate');
  if (state !== 'completed') {
    return { status: 'upcoming', title };
  }
  return allowedActions.includes('rate') ? { status: 'current', title } : null;
}

function describeFailure(
  { role, declineReason, cancelledById, cancelReason, counterparty }: TransactionDetail,
  name: string,
): Pick<TimelineStep, 'title' | 'detail'> {
  if (declineReason === 'seller' && role === 'seller') {
    return { title: t('transactions.timeline.declinedByViewer') };
  }
  if (declineReason) {
    return {
      title: t('transactions.timeline.declined'),
      detail: t(`transactions.declineReasons.${declineReason}`),
    };
  }
  if (cancelledById === null) {
    return {
      title: t('transactions.timeline.cancelledAutomatically'),
      detail: t('transactions.declineReasons.unavailable'),
    };
  }
  const key = cancelledById === counterparty.id ? 'cancelledByCounterparty' : 'cancelledByViewer';
  return {
    title: t(`transactions.timeline.${key}`, { name }),
    detail: cancelReason ? t('transactions.timeline.reason', { reason: cancelReason }) : undefined,
  };
}

export function getTimelineSteps(transaction: TransactionDetail): TimelineStep[] {
  const name = formatUserName(transaction.counterparty);
  const steps = [
    getRequestStep(transaction),
    getPromiseStep(transaction, name),
    getDeliveryStep(transaction, name),
    getRatingStep(transaction),
  ].filter((step) => step !== null);

  if (transaction.state !== 'declined' && transaction.state !== 'cancelled') {
    return steps;
  }
  return [
    ...steps.filter((step) => step.status === 'done'),
    { status: 'failed', time: transaction.updatedAt, ...describeFailure(transaction, name) },
  ];
}
