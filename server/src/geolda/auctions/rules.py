"""Maximum offers and anti-sniping, as pure functions."""

from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from uuid import UUID

ANTI_SNIPING_PERIOD = timedelta(minutes=5)


@dataclass(frozen=True)
class Bid:
    """An amount that a bidder offers, together with that bidder's private maximum."""

    bidder_id: UUID
    amount: int
    maximum_amount: int | None = None

    @property
    def effective_maximum(self) -> int:
        return self.maximum_amount or self.amount


def resolve_bids(leading_bid: Bid | None, new_bid: Bid, min_increment: int) -> list[Bid]:
    """Return the bids to record for a valid `new_bid`, in order. The last one leads.

    The first is the bidder's own amount, and any others are automatic.
    """
    if leading_bid is None or leading_bid.effective_maximum < new_bid.amount + min_increment:
        return [new_bid]
    if leading_bid.bidder_id == new_bid.bidder_id:
        maximum_amount = new_bid.maximum_amount or leading_bid.maximum_amount
        return [replace(new_bid, maximum_amount=maximum_amount)]

    # The earlier maximum wins a tie.
    is_lead_kept = leading_bid.effective_maximum >= new_bid.effective_maximum
    winner, loser = (leading_bid, new_bid) if is_lead_kept else (new_bid, leading_bid)
    price = min(winner.effective_maximum, loser.effective_maximum + min_increment)
    losing_bid = replace(loser, amount=price - min_increment)
    winning_bid = replace(winner, amount=price)
    if losing_bid.amount < new_bid.amount + min_increment:
        return [new_bid, winning_bid]
    return [new_bid, losing_bid, winning_bid]


def get_ends_at_after_offer(ends_at: datetime, offered_at: datetime) -> datetime:
    is_late_offer = ends_at - offered_at <= ANTI_SNIPING_PERIOD
    return ends_at + ANTI_SNIPING_PERIOD if is_late_offer else ends_at
