"""The preconditions of a seller's actions. Each raises the ApiError that names the cause."""

from pydantic.alias_generators import to_camel

from geolda.errors import ApiError, ErrorCode, InvalidFieldsError
from geolda.models.work import SaleType, Work, WorkStatus

REQUIRED_FIELD_NAMES = ("image_paths", "category", "medium", "region")
PRICING_FIELD_NAMES = {
    SaleType.FIXED: ("price",),
    SaleType.AUCTION: ("start_price", "min_increment", "duration_days"),
}


def create_state_error(work: Work, code: ErrorCode = ErrorCode.INVALID_STATE) -> ApiError:
    state = f"status={work.status} and sale_type={work.sale_type}"
    return ApiError(code, f"work_id={work.id} with {state} does not allow this action")


def require_draft(work: Work) -> None:
    if work.status is not WorkStatus.DRAFT:
        raise create_state_error(work)


def require_no_open_offers(work: Work) -> None:
    if work.status is WorkStatus.ACTIVE and work.bid_count > 0:
        message = f"work_id={work.id} has bid_count={work.bid_count}"
        raise ApiError(ErrorCode.AUCTION_HAS_OFFERS, message)


def require_complete_work(work: Work) -> None:
    field_names = REQUIRED_FIELD_NAMES + PRICING_FIELD_NAMES[work.sale_type]
    missing_names = [to_camel(name) for name in field_names if not getattr(work, name)]
    if missing_names:
        raise InvalidFieldsError(dict.fromkeys(missing_names, "is required in a published work"))
