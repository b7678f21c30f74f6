from enum import StrEnum
from http import HTTPStatus

from pydantic import ConfigDict

from geolda.schemas import ApiModel


class ErrorCode(StrEnum):
    BAD_REQUEST = "badRequest"
    INVALID_RESET_CODE = "invalidResetCode"
    UNAUTHENTICATED = "unauthenticated"
    INVALID_CREDENTIALS = "invalidCredentials"
    FORBIDDEN = "forbidden"
    BROWSE_ONLY = "browseOnly"
    ACCOUNT_HIDDEN = "accountHidden"
    BLOCKED = "blocked"
    RECIPIENT_BLOCKED = "recipientBlocked"
    SELF_ACTION = "selfAction"
    WRONG_PASSWORD = "wrongPassword"
    NOT_FOUND = "notFound"
    EMAIL_TAKEN = "emailTaken"
    CONSENT_WITHDRAWN = "consentWithdrawn"
    INVALID_STATE = "invalidState"
    USER_UNAVAILABLE = "userUnavailable"
    WORK_UNAVAILABLE = "workUnavailable"
    WORK_NOT_EDITABLE = "workNotEditable"
    AUCTION_HAS_OFFERS = "auctionHasOffers"
    PRICE_CHANGED = "priceChanged"
    REQUEST_EXISTS = "requestExists"
    OFFER_TOO_LOW = "offerTooLow"
    AUCTION_ENDED = "auctionEnded"
    NOT_HIGHEST_BIDDER = "notHighestBidder"
    RATING_LOCKED = "ratingLocked"
    DEADLINE_PASSED = "deadlinePassed"
    ALREADY_REPORTED = "alreadyReported"
    SAVED_WORK_LIMIT_REACHED = "savedWorkLimitReached"
    PAYLOAD_TOO_LARGE = "payloadTooLarge"
    IMAGE_TOO_LARGE = "imageTooLarge"
    IMAGE_TOO_MANY_PIXELS = "imageTooManyPixels"
    UNSUPPORTED_IMAGE_FORMAT = "unsupportedImageFormat"
    VALIDATION_FAILED = "validationFailed"
    CORRUPT_IMAGE = "corruptImage"
    IMAGE_UNAVAILABLE = "imageUnavailable"
    RATE_LIMITED = "rateLimited"
    INTERNAL_ERROR = "internalError"
    SERVICE_UNAVAILABLE = "serviceUnavailable"


HTTP_STATUS_BY_CODE = {
    ErrorCode.BAD_REQUEST: HTTPStatus.BAD_REQUEST,
    ErrorCode.INVALID_RESET_CODE: HTTPStatus.BAD_REQUEST,
    ErrorCode.UNAUTHENTICATED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.INVALID_CREDENTIALS: HTTPStatus.UNAUTHORIZED,
    ErrorCode.FORBIDDEN: HTTPStatus.FORBIDDEN,
    ErrorCode.BROWSE_ONLY: HTTPStatus.FORBIDDEN,
    ErrorCode.ACCOUNT_HIDDEN: HTTPStatus.FORBIDDEN,
    ErrorCode.BLOCKED: HTTPStatus.FORBIDDEN,
    ErrorCode.RECIPIENT_BLOCKED: HTTPStatus.FORBIDDEN,
    ErrorCode.SELF_ACTION: HTTPStatus.FORBIDDEN,
    ErrorCode.WRONG_PASSWORD: HTTPStatus.FORBIDDEN,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.EMAIL_TAKEN: HTTPStatus.CONFLICT,
    ErrorCode.CONSENT_WITHDRAWN: HTTPStatus.CONFLICT,
    ErrorCode.INVALID_STATE: HTTPStatus.CONFLICT,
    ErrorCode.USER_UNAVAILABLE: HTTPStatus.CONFLICT,
    ErrorCode.WORK_UNAVAILABLE: HTTPStatus.CONFLICT,
    ErrorCode.WORK_NOT_EDITABLE: HTTPStatus.CONFLICT,
    ErrorCode.AUCTION_HAS_OFFERS: HTTPStatus.CONFLICT,
    ErrorCode.PRICE_CHANGED: HTTPStatus.CONFLICT,
    ErrorCode.REQUEST_EXISTS: HTTPStatus.CONFLICT,
    ErrorCode.OFFER_TOO_LOW: HTTPStatus.CONFLICT,
    ErrorCode.AUCTION_ENDED: HTTPStatus.CONFLICT,
    ErrorCode.NOT_HIGHEST_BIDDER: HTTPStatus.CONFLICT,
    ErrorCode.RATING_LOCKED: HTTPStatus.CONFLICT,
    ErrorCode.DEADLINE_PASSED: HTTPStatus.CONFLICT,
    ErrorCode.ALREADY_REPORTED: HTTPStatus.CONFLICT,
    ErrorCode.SAVED_WORK_LIMIT_REACHED: HTTPStatus.CONFLICT,
    ErrorCode.PAYLOAD_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.IMAGE_TOO_LARGE: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.IMAGE_TOO_MANY_PIXELS: HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    ErrorCode.UNSUPPORTED_IMAGE_FORMAT: HTTPStatus.UNSUPPORTED_MEDIA_TYPE,
    ErrorCode.VALIDATION_FAILED: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.CORRUPT_IMAGE: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.IMAGE_UNAVAILABLE: HTTPStatus.UNPROCESSABLE_ENTITY,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.INTERNAL_ERROR: HTTPStatus.INTERNAL_SERVER_ERROR,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
}


class FieldError(ApiModel):
    field: str
    message: str


class ErrorResponse(ApiModel):
    """`message` is technical; clients map `code` to text. A detail appears only with its code."""

    model_config = ConfigDict(json_schema_serialization_defaults_required=False)

    code: ErrorCode
    message: str
    fields: list[FieldError] | None = None
    minimum_amount: int | None = None
    current_price: int | None = None
    retry_after_seconds: int | None = None


class ApiError(Exception):
    """A refused request. `details` are the optional fields of ErrorResponse."""

    def __init__(self, code: ErrorCode, message: str, **details: object) -> None:
        super().__init__(message)
        self.status_code = HTTP_STATUS_BY_CODE[code]
        self.body = ErrorResponse.model_validate({"code": code, "message": message, **details})


class NotFoundError(ApiError):
    """Also raised for an entity that the viewer may not see, so that its existence is private."""

    def __init__(self, entity_name: str, entity_id: object) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{entity_name} id={entity_id} was not found")


class InvalidFieldsError(ApiError):
    """`message_by_field` is keyed by the camelCase name that the client sent."""

    def __init__(self, message_by_field: dict[str, str]) -> None:
        fields = [FieldError(field=name, message=text) for name, text in message_by_field.items()]
        summary = "; ".join(f"{error.field}: {error.message}" for error in fields)
        super().__init__(ErrorCode.VALIDATION_FAILED, summary, fields=fields)
