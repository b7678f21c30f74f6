from geolda.schemas import ApiModel


class BlockStatus(ApiModel):
    is_blocked: bool
