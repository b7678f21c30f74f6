"""Production logging, which holds no token, password, email address or message text."""

import copy
import logging
import re
import traceback
from typing import Any

# Any word with an @, any JWT, any URL's query string, and the exception in an asyncio task's repr.
PRIVATE_TEXT_PATTERN = re.compile(
    r"(?<!\S)[^\s@]+@\S+|eyJ[\w.-]+|(?<=\?)[^\s\"]+|(?<=exception=).+"
)
# PostgreSQL's, the operating system's and SMTP's codes.
ERROR_CODE_ATTRIBUTES = ("sqlstate", "constraint_name", "errno", "code")


def describe_exception(error: BaseException) -> str:
    """Return the type and codes only. The text may quote a row, a parameter or an SMTP reply."""
    codes = [
        f"{name}={value}" for name in ERROR_CODE_ATTRIBUTES if (value := getattr(error, name, None))
    ]
    return " ".join([type(error).__name__, *codes])


def format_traceback(error: BaseException) -> str:
    causes = [error.__cause__] if error.__cause__ else []
    if isinstance(error, BaseExceptionGroup):
        causes.extend(error.exceptions)
    frames = "".join(traceback.format_tb(error.__traceback__))
    own_traceback = f"Traceback (most recent call last):\n{frames}{describe_exception(error)}"
    return "\nCaused by: ".join([own_traceback, *map(format_traceback, causes)])


def format_message(record: logging.LogRecord) -> str:
    record = copy.copy(record)
    if isinstance(record.args, tuple):
        record.args = tuple(
            describe_exception(argument) if isinstance(argument, BaseException) else argument
            for argument in record.args
        )
    return PRIVATE_TEXT_PATTERN.sub("[redacted]", record.getMessage())


class RedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        prefix = f"{self.formatTime(record)} {record.levelname} [{record.process}] {record.name}"
        line = f"{prefix}: {format_message(record)}"
        error = record.exc_info[1] if record.exc_info else None
        return line if error is None else f"{line}\n{format_traceback(error)}"


LOG_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"redacting": {"()": RedactingFormatter}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    "root": {"handlers": ["stderr"], "level": "WARNING"},
    "loggers": {"geolda": {"level": "INFO"}, "uvicorn": {"level": "INFO"}},
}
