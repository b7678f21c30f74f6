from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

KOREAN_TIME_ZONE = ZoneInfo("Asia/Seoul")


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_korean_date() -> date:
    return datetime.now(KOREAN_TIME_ZONE).date()
