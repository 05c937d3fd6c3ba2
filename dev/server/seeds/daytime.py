from datetime import datetime, time, timedelta

from yaylov.core.dates import TASHKENT, get_local_date

DAY_START = time(8)
DAY_LENGTH = timedelta(hours=12)


def add_daytime(instant: datetime, duration: timedelta) -> datetime:
    """Add `duration`, which may be negative, counting only 08:00 to 20:00 in Uzbekistan."""
    day_start = datetime.combine(get_local_date(instant), DAY_START, TASHKENT)
    elapsed = min(max(instant - day_start, timedelta()), DAY_LENGTH)
    day_count, remainder = divmod(elapsed + duration, DAY_LENGTH)
    return day_start + timedelta(days=day_count) + remainder
