import logging

import pytest
from sqlalchemy.exc import IntegrityError

from geolda.log_config import RedactingFormatter


def format_record(message, *arguments, error=None):
    exc_info = error and (type(error), error, error.__traceback__)
    record = logging.makeLogRecord({"msg": message, "args": arguments, "exc_info": exc_info})
    return RedactingFormatter().format(record)


@pytest.fixture
async def constraint_error(create_user):
    """PostgreSQL quotes the whole failing row in this error's text."""
    with pytest.raises(IntegrityError) as error:
        await create_user(follower_count=-1)
    return error.value


def test_driver_error_is_logged_without_the_failing_row(constraint_error):
    assert "Corner Cafe" not in format_record("failed", error=constraint_error)


def test_driver_error_is_logged_with_its_type_and_constraint(constraint_error):
    output = format_record("failed", error=constraint_error)

    assert "CheckViolationError sqlstate=23514 constraint_name=ck_users_follower_count" in output


def test_error_is_logged_with_its_stack(constraint_error):
    assert "in insert_row" in format_record("failed", error=constraint_error)


def test_exception_group_is_logged_with_the_types_of_its_members():
    error = ExceptionGroup("tasks failed", [ValueError("message text")])

    assert format_record("failed", error=error).endswith("\nValueError")


def test_exception_argument_is_logged_without_its_text():
    output = format_record("failed: %s", OSError(28, "message text"))

    assert output.endswith("failed: OSError errno=28")


def test_email_is_redacted():
    assert format_record("sent to %s", "바다@example.com").endswith("sent to [redacted]")


async def test_access_token_is_redacted(issue_access_token, buyer):
    output = format_record("Bearer %s", await issue_access_token(buyer))

    assert output.endswith("Bearer [redacted]")


def test_query_string_is_redacted():
    output = format_record('"WebSocket %s" 403', "/ws?token=secret")

    assert output.endswith('"WebSocket /ws?[redacted]" 403')


def test_exception_in_task_representation_is_redacted():
    output = format_record("future: <Task finished exception=ValueError('message text')>")

    assert output.endswith("exception=[redacted]")
