from typing import Annotated

from pydantic import Field

from geolda.schemas import ApiModel


class PushTokenRequest(ApiModel):
    token: Annotated[str, Field(pattern=r"^Expo(nent)?PushToken\[[A-Za-z0-9_+/=-]{1,200}\]$")]


class NotificationSettings(ApiModel):
    """Which categories are sent as a push. Notifications inside the app are not affected."""

    messages: bool
    transactions: bool
    auctions: bool
    commissions: bool
    new_works: bool
