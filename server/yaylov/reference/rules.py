"""Violations of the rules between fields, in a form that the console shows at an input.

The rules are field validators of `schemas`, because a model validator runs only when every field
is valid. A field that failed its own validation is absent from `ValidationInfo.data`.
"""

from enum import StrEnum
from typing import Any

from pydantic import BaseModel, ValidationError
from pydantic.alias_generators import to_camel

from yaylov.core.schemas import ApiModel


class ContentRule(StrEnum):
    REQUIRED = "required"
    ONE_LANGUAGE = "oneLanguage"
    RANGE = "range"
    INVALID = "invalid"


class RuleError(ValueError):
    def __init__(self, rule: ContentRule, message: str) -> None:
        super().__init__(message)
        self.rule = rule


class RuleViolation(ApiModel):
    # The field's location in the content: `dosages.0.doseMl`.
    path: str
    rule: ContentRule


def find_rule_violations(schema: type[BaseModel], content: dict[str, Any]) -> list[RuleViolation]:
    """Errors of a single field are left out, because OpenAPI describes those."""
    try:
        schema.model_validate(content)
    except ValidationError as error:
        return [
            RuleViolation(path=".".join(to_camel(str(key)) for key in item["loc"]), rule=cause.rule)
            for item in error.errors()
            if isinstance(cause := item.get("ctx", {}).get("error"), RuleError)
        ]
    return []
