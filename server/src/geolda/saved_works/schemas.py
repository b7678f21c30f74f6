from uuid import UUID

from geolda.schemas import ApiModel


class SavedWorkIds(ApiModel):
    """Served apart from the lists of works, so that those are the same for every viewer."""

    work_ids: list[UUID]
