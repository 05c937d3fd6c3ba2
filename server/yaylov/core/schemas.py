"""The base of request and response schemas, and reusable field types."""

from datetime import UTC, date, datetime
from enum import StrEnum
from typing import Annotated, Any

import phonenumbers
from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

MAX_MONEY_UZS = 10**12
MIN_YEAR = 1900
MAX_YEAR = 2200
# PostgreSQL cannot store U+0000 in text or JSONB.
NO_NUL_PATTERN = r"^[^\x00]*$"


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON. Unknown fields are refused."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        extra="forbid",
        allow_inf_nan=False,
    )


def require_all_properties(schema: dict[str, Any]) -> None:
    """A `json_schema_extra` hook for a model whose fields with defaults are always serialized."""
    schema["required"] = list(schema["properties"])


class Language(StrEnum):
    UZ = "uz"
    RU = "ru"


class Region(StrEnum):
    """ISO 3166-2 subdivisions of Uzbekistan."""

    ANDIJAN = "UZ-AN"
    BUKHARA = "UZ-BU"
    FERGANA = "UZ-FA"
    JIZZAKH = "UZ-JI"
    NAMANGAN = "UZ-NG"
    NAVOIY = "UZ-NW"
    KASHKADARYA = "UZ-QA"
    KARAKALPAKSTAN = "UZ-QR"
    SAMARKAND = "UZ-SA"
    SYRDARYA = "UZ-SI"
    SURKHANDARYA = "UZ-SU"
    TASHKENT_CITY = "UZ-TK"
    TASHKENT_REGION = "UZ-TO"
    KHOREZM = "UZ-XO"


def constrain_text(max_length: int, *, min_length: int = 1) -> StringConstraints:
    """Trim, bound and refuse NUL. Usage: `Annotated[str, constrain_text(60)]`."""
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=NO_NUL_PATTERN
    )


def normalize_phone_number(text: str) -> str:
    """Return E.164. A number without a country code is read as Uzbek."""
    try:
        number = phonenumbers.parse(text, "UZ")
    except phonenumbers.NumberParseException:
        number = None
    if number is None or not phonenumbers.is_valid_number(number):
        raise ValueError("must be a valid phone number, such as +998901234567")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def validate_year(value: date) -> date:
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise ValueError(f"year must be between {MIN_YEAR} and {MAX_YEAR}")
    return value


def convert_to_utc(value: datetime) -> datetime:
    return value.astimezone(UTC)


MoneyUzs = Annotated[int, Field(strict=True, ge=0, le=MAX_MONEY_UZS)]
PositiveMoneyUzs = Annotated[int, Field(strict=True, ge=1, le=MAX_MONEY_UZS)]
PhoneNumber = Annotated[str, constrain_text(32), AfterValidator(normalize_phone_number)]
CalendarDate = Annotated[date, AfterValidator(validate_year)]
Instant = Annotated[AwareDatetime, AfterValidator(validate_year), AfterValidator(convert_to_utc)]
