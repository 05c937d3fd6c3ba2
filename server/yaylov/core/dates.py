from datetime import date, datetime
from zoneinfo import ZoneInfo

TASHKENT = ZoneInfo("Asia/Tashkent")


def get_local_date(instant: datetime) -> date:
    """Return the calendar date in Uzbekistan at `instant`."""
    return instant.astimezone(TASHKENT).date()
