import json

from pydantic import ValidationError

from geolda.errors import ApiError, ErrorCode, InvalidFieldsError
from geolda.websocket.schemas import ClientFrame, ClientFrameType, FrameReference

# The longest valid text, decomposed and \u-escaped, takes 18,000 bytes.
MAXIMUM_FRAME_BYTES = 32 * 1024


def decode_frame(text: str | None) -> object:
    """`text` is None for a binary frame."""
    if text is None:
        raise ApiError(ErrorCode.BAD_REQUEST, "expected a text frame, received a binary frame")
    byte_count = len(text.encode())
    if byte_count > MAXIMUM_FRAME_BYTES:
        raise ApiError(
            ErrorCode.PAYLOAD_TOO_LARGE,
            f"the frame has {byte_count} bytes; the maximum is {MAXIMUM_FRAME_BYTES}",
        )
    try:
        return json.loads(text)
    except (ValueError, RecursionError) as error:
        raise ApiError(ErrorCode.BAD_REQUEST, f"the frame is not valid JSON: {error}") from error


def validate_frame(payload: object) -> ClientFrameType:
    try:
        return ClientFrame.model_validate(payload).root
    except ValidationError as error:
        # The first element of a location is the frame's type.
        message_by_field = {
            ".".join(map(str, detail["loc"][1:])) or "frame": detail["msg"]
            for detail in error.errors()
        }
        raise InvalidFieldsError(message_by_field) from error


def get_client_id(payload: object) -> str | None:
    try:
        return FrameReference.model_validate(payload).client_id
    except ValidationError:
        return None
