"""Renders every failure as an ErrorResponse."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic_core import ErrorDetails
from sqlalchemy.exc import DBAPIError, InterfaceError, OperationalError, SQLAlchemyError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from geolda.errors import ApiError, ErrorCode, InvalidFieldsError

logger = logging.getLogger(__name__)

INFRASTRUCTURE_ERRORS = (OSError, InterfaceError, OperationalError, PoolTimeoutError)


def is_connection_error(error: Exception) -> bool:
    if not isinstance(error, DBAPIError):
        return False
    # PostgreSQL reports severity FATAL whenever it refuses or terminates a connection.
    is_fatal = getattr(error.driver_exception, "severity_en", None) == "FATAL"
    return error.connection_invalidated or is_fatal


def convert_unexpected_error(error: Exception) -> ApiError:
    """Return a 503 for a failure that a retry may not meet, and otherwise a 500."""
    if isinstance(error, INFRASTRUCTURE_ERRORS) or is_connection_error(error):
        return ApiError(
            ErrorCode.SERVICE_UNAVAILABLE,
            "the database at DATABASE_URL or the disk at MEDIA_DIRECTORY is unavailable",
        )
    return ApiError(ErrorCode.INTERNAL_ERROR, f"unhandled {type(error).__name__}")


def render_error(error: ApiError) -> JSONResponse:
    response = JSONResponse(error.body.model_dump(exclude_none=True), error.status_code)
    if error.body.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(error.body.retry_after_seconds)
    if error.status_code == HTTPStatus.UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def get_field_name(details: ErrorDetails) -> str:
    # The location of a JSON syntax error is a character offset.
    if details["type"] == "json_invalid":
        return "body"
    return ".".join(map(str, details["loc"][1:])) or "body"


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return render_error(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        message_by_field = {get_field_name(details): details["msg"] for details in error.errors()}
        return render_error(InvalidFieldsError(message_by_field))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
        # FastAPI wraps an error raised while it reads the body, such as the body limit's.
        if isinstance(error.__cause__, ApiError):
            return render_error(error.__cause__)
        code = ErrorCode.NOT_FOUND if error.status_code == 404 else ErrorCode.BAD_REQUEST
        return JSONResponse(
            {"code": code, "message": error.detail}, error.status_code, error.headers
        )

    @app.exception_handler(OSError)
    @app.exception_handler(SQLAlchemyError)
    async def handle_storage_error(_request: Request, error: Exception) -> JSONResponse:
        api_error = convert_unexpected_error(error)
        logger.error(api_error.body.message, exc_info=error)
        return render_error(api_error)

    # Starlette re-raises after this handler, so uvicorn logs the error and closes the connection.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, error: Exception) -> JSONResponse:
        return render_error(convert_unexpected_error(error))
