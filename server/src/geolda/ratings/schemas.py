from typing import Annotated

from pydantic import Field

from geolda.schemas import ApiModel, MultilineText
from geolda.transactions.rules import PartyRole
from geolda.transactions.schemas import RatingSummary
from geolda.users.schemas import UserSummary
from geolda.works.schemas import WorkReference


class RatingInput(ApiModel):
    stars: Annotated[int, Field(ge=1, le=5)]
    comment: Annotated[MultilineText, Field(max_length=300)] = ""


class Review(RatingSummary):
    """A rating on the ratee's profile. `work` is set only if the ratee was its seller."""

    rater: UserSummary
    rater_role: PartyRole
    work: WorkReference | None
