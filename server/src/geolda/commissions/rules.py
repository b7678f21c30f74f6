"""What a commission's state permits. The service enforces these rules and responses report them."""

from datetime import date
from enum import StrEnum

from geolda.clock import get_korean_date
from geolda.models.commission import CommissionState
from geolda.transactions.rules import PartyRole


class CommissionAction(StrEnum):
    ACCEPT = "accept"
    DECLINE = "decline"
    WITHDRAW = "withdraw"


def has_deadline_passed(deadline: date) -> bool:
    """The deadline includes its whole day in Korean time."""
    return deadline < get_korean_date()


def get_allowed_actions(
    state: CommissionState, deadline: date, role: PartyRole
) -> list[CommissionAction]:
    if state is not CommissionState.SENT:
        return []
    if role is PartyRole.BUYER:
        return [CommissionAction.WITHDRAW]
    if has_deadline_passed(deadline):
        return [CommissionAction.DECLINE]
    return [CommissionAction.ACCEPT, CommissionAction.DECLINE]
