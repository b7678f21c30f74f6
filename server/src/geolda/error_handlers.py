"""Renders every failure as an ErrorResponse."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from geolda.errors import ApiError, ErrorCode, InvalidFieldsError

logger = logging.getLogger(__name__)

INFRASTRUCTURE_ERRORS = (OSError, InterfaceError, OperationalError, PoolTimeoutError)


def render_error(error: ApiError) -> JSONResponse:
    response = JSONResponse(error.body.model_dump(exclude_none=True), error.status_code)
    if error.body.retry_after_seconds is not None:
        response.headers["Retry-After"] = str(error.body.retry_after_seconds)
    return response


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return render_error(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        message_by_field = {
            ".".join(map(str, detail["loc"][1:])) or "body": detail["msg"]
            for detail in error.errors()
        }
        return render_error(InvalidFieldsError(message_by_field))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = ErrorCode.NOT_FOUND if error.status_code == 404 else ErrorCode.BAD_REQUEST
        return JSONResponse(
            {"code": code, "message": error.detail}, error.status_code, error.headers
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, error: Exception) -> JSONResponse:
        return render_error(ApiError(ErrorCode.INTERNAL_ERROR, f"unhandled {type(error).__name__}"))

    async def handle_infrastructure_error(_request: Request, error: Exception) -> JSONResponse:
        message = "the database at DATABASE_URL or the disk at MEDIA_DIRECTORY is unavailable"
        logger.error(message, exc_info=error)
        return render_error(ApiError(ErrorCode.SERVICE_UNAVAILABLE, message))

    for error_type in INFRASTRUCTURE_ERRORS:
        app.add_exception_handler(error_type, handle_infrastructure_error)
