"""Withdrawal rules. Pure. The app applies the same rules offline."""

import math
from collections.abc import Sequence
from datetime import date, timedelta

from yaylov.farm.models import Sex, Species
from yaylov.health.models import HealthRecord
from yaylov.health.schemas import Restriction, RunningWithdrawal
from yaylov.reference.schemas import WithdrawalPeriod, WithdrawalStatus

PRODUCTS = ("meat", "milk", "egg")
STRICTNESS_ORDER = (WithdrawalStatus.PERIOD, WithdrawalStatus.UNKNOWN, WithdrawalStatus.PROHIBITED)


def list_products(species: Species, sex: Sex = Sex.UNKNOWN) -> tuple[str, ...]:
    if sex is Sex.MALE:
        return ("meat",)
    return ("meat", "egg" if species is Species.POULTRY else "milk")


def get_restriction(record: HealthRecord, product: str, today: date) -> Restriction | None:
    """Return what `record` restricts on `today`. A period counts from the course's last dose."""
    stored_period = getattr(record, f"{product}_withdrawal")
    if stored_period is None or record.date > today:
        return None
    period = WithdrawalPeriod.model_validate(stored_period)
    if period.days is None:
        return Restriction(status=period.status, end_date=None)
    end_date = record.date + timedelta(days=record.course_day_count - 1 + math.ceil(period.days))
    if period.days == 0 or end_date < today:
        return None
    return Restriction(status=period.status, end_date=end_date)


def get_strictness(restriction: Restriction) -> tuple[int, date]:
    return STRICTNESS_ORDER.index(restriction.status), restriction.end_date or date.max


def calculate_withdrawal(
    records: Sequence[HealthRecord], species: Species, sex: Sex, today: date
) -> RunningWithdrawal:
    strictest: dict[str, Restriction | None] = dict.fromkeys(PRODUCTS)
    for product in list_products(species, sex):
        restrictions = (get_restriction(record, product, today) for record in records)
        strictest[product] = max(filter(None, restrictions), key=get_strictness, default=None)
    return RunningWithdrawal.model_validate(strictest)
