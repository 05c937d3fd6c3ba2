"""Derives, from a JSON schema, the values most likely to break a handler or the database."""

import base64
import json

from tests.support.operations import SCHEMAS

# Longer than most fields, and shorter than a socket message.
OVERLONG_TEXT = "x" * 15_000
VALUES_BY_TYPE = {
    "string": ["a\x00b", "\ud83d", " ", "%_\\'\"&|!:*(", OVERLONG_TEXT],
    "integer": [-1, 0, 2**31, 2**63, 10**400],
    "number": [-1, 0, 5e-324, 1e308, float("nan"), 10**400],
    "array": [[], [None]],
    "object": [{}, {"\x00\ud83d": 1}],
}
VALUES_BY_FORMAT = {
    "uuid": ["00000000-0000-0000-0000-000000000000", "\x00"],
    "date": ["0001-01-01", "1900-01-01", "2200-12-31", "9999-12-31"],
    "date-time": [
        "0001-01-01T00:00:00+14:00",
        "1900-01-01T00:00:00Z",
        "9999-12-31T23:59:59-14:00",
        "2027-01-11T05:00:00",
    ],
    "time": ["00:00", "23:59:59.999999", "09:00:00+05:00"],
}
WRONG_TYPE_VALUES = [None, [[]]]
CURSOR_KEY_VALUES = ["a\x00b", 10**30, None, "0001-01-01T00:00:00+14:00"]


def list_variants(schema):
    """Resolve references and unions."""
    if "$ref" in schema:
        return list_variants(SCHEMAS[schema["$ref"].rpartition("/")[2]])
    members = schema.get("anyOf") or schema.get("oneOf")
    return [variant for m in members for variant in list_variants(m)] if members else [schema]


def list_edge_values(variant):
    if "enum" in variant:
        return [*variant["enum"][:6], "\x00"]
    if variant.get("format") in VALUES_BY_FORMAT:
        return VALUES_BY_FORMAT[variant["format"]]
    values = list(VALUES_BY_TYPE.get(variant.get("type"), []))
    values += [int(variant[bound]) for bound in ("minimum", "maximum") if variant.get(bound)]
    if "maxLength" in variant:
        # In lower case this letter becomes two code points.
        values.append("İ" * variant["maxLength"])
    return values


def get_fields_schema(entity_type):
    return SCHEMAS[f"{entity_type[0].upper()}{entity_type[1:]}Fields"]


def list_properties(variant, value):
    """The fields of a sync change have the schema of its entity type."""
    properties = dict(variant.get("properties", {}))
    if "entityType" in value and "fields" in properties:
        properties["fields"] = get_fields_schema(value["entityType"])
    return properties


def generate_replacements(schema, value, location):
    """Yield `(location, edge value)` for `value` and for each field that `schema` allows in it."""
    yield from ((location, wrong_value) for wrong_value in WRONG_TYPE_VALUES)
    for variant in list_variants(schema):
        yield from ((location, edge_value) for edge_value in list_edge_values(variant))
        if isinstance(value, dict) and value.keys() <= variant.get("properties", {}).keys():
            for name, field_schema in list_properties(variant, value).items():
                yield from generate_replacements(field_schema, value.get(name), (*location, name))
        elif isinstance(value, list) and "items" in variant:
            for index, item in enumerate(value):
                yield from generate_replacements(variant["items"], item, (*location, index))


def list_forged_cursors():
    """Cursors that decode to a key of a likely length, with a value that no row has."""
    row_id = VALUES_BY_FORMAT["uuid"][0]
    keys = [key for value in CURSOR_KEY_VALUES for key in ([value], [value, row_id])]
    return [base64.urlsafe_b64encode(json.dumps(key).encode()).decode() for key in keys]


def get_body_schema(operation):
    content = operation.definition.get("requestBody", {}).get("content", {})
    return content.get("application/json", {}).get("schema")


def generate_request_replacements(example):
    for parameter in example.operation.definition.get("parameters", []):
        location = ("path",) if parameter["in"] == "path" else ("query", parameter["name"])
        yield from generate_replacements(parameter["schema"], None, location)
        if parameter["name"] == "cursor":
            yield from ((location, cursor) for cursor in list_forged_cursors())
    if body_schema := get_body_schema(example.operation):
        yield from generate_replacements(body_schema, example.parts["body"], ("body",))
