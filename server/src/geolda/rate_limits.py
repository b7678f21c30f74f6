"""Fixed-window rate limits, counted in PostgreSQL so that they hold across workers."""

import hashlib
import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import bindparam, case, delete
from sqlalchemy.dialects.postgresql import insert

from geolda.clock import get_current_time
from geolda.database import Database
from geolda.errors import ApiError, ErrorCode
from geolda.models.rate_limit_counter import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    name: str
    maximum_count: int
    window: timedelta


# Limits by IP address allow for a whole school behind one address.
SIGN_UP_BY_IP_ADDRESS = RateLimit("signUpByIpAddress", 500, timedelta(hours=1))
SIGN_IN_BY_IP_ADDRESS = RateLimit("signInByIpAddress", 600, timedelta(minutes=15))
SIGN_IN_BY_EMAIL = RateLimit("signInByEmail", 30, timedelta(minutes=15))
RECOVERY_BY_IP_ADDRESS = RateLimit("recoveryByIpAddress", 300, timedelta(hours=1))
RESET_ATTEMPT_BY_EMAIL = RateLimit("resetAttemptByEmail", 30, timedelta(days=1))
PASSWORD_CHANGE_BY_USER = RateLimit("passwordChangeByUser", 30, timedelta(minutes=15))
EMAIL_BY_RECIPIENT = RateLimit("emailByRecipient", 10, timedelta(hours=1))
CONSENT_BY_USER = RateLimit("consentByUser", 5, timedelta(hours=1))
UPLOAD_BY_USER = RateLimit("uploadByUser", 600, timedelta(hours=1))
MESSAGE_BY_USER = RateLimit("messageByUser", 300, timedelta(minutes=1))
REPORT_BY_USER = RateLimit("reportByUser", 60, timedelta(hours=1))

IS_WINDOW_OPEN = RateLimitCounter.expires_at > bindparam("current_time")
INCREMENT_COUNTER = (
    insert(RateLimitCounter)
    .values(key_hash=bindparam("counter_key"), request_count=1, expires_at=bindparam("window_end"))
    .on_conflict_do_update(
        index_elements=[RateLimitCounter.key_hash],
        set_={
            "request_count": case((IS_WINDOW_OPEN, RateLimitCounter.request_count + 1), else_=1),
            "expires_at": case(
                (IS_WINDOW_OPEN, RateLimitCounter.expires_at), else_=bindparam("window_end")
            ),
        },
    )
    .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
)


async def enforce_rate_limit(database: Database, limit: RateLimit, key: object) -> None:
    """Count one request outside the caller's transaction, so that a rollback does not undo it."""
    current_time = get_current_time()
    parameters = {
        "counter_key": hashlib.sha256(f"{limit.name}:{key}".encode()).hexdigest(),
        "current_time": current_time,
        "window_end": current_time + limit.window,
    }
    async with database.autocommit_engine.connect() as connection:
        counter = (await connection.execute(INCREMENT_COUNTER, parameters)).one()
    if counter.request_count > limit.maximum_count:
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"rate limit {limit.name} allows {limit.maximum_count} requests per {limit.window}",
            retry_after_seconds=math.ceil((counter.expires_at - current_time).total_seconds()),
        )


async def delete_expired_counters(database: Database) -> None:
    async with database.begin_transaction() as session:
        await session.execute(
            delete(RateLimitCounter).where(RateLimitCounter.expires_at <= get_current_time())
        )
