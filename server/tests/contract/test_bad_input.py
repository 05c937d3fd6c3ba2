"""Bad input, sent with real ids so that it reaches the handlers, never causes a server error."""

import json
from dataclasses import replace

import schemathesis
from hypothesis import HealthCheck, given, settings

from tests.contract.edge_values import (
    generate_replacements,
    generate_request_replacements,
    get_body_schema,
    list_variants,
)
from tests.contract.examples import build_creation, list_examples
from tests.support.auction import START_PRICE_UZS
from tests.support.operations import DOCUMENT, SCHEMAS

CASE_COUNT = 10


def parse_whole_float(text):
    number = float(text)
    return int(number) if number.is_integer() else number


# FastAPI writes integer bounds as floats, from which Schemathesis would generate floats.
API_SCHEMA = schemathesis.openapi.from_dict(
    json.loads(json.dumps(DOCUMENT), parse_float=parse_whole_float)
)


def generate_cases(operation_id):
    cases = []

    @settings(
        max_examples=CASE_COUNT,
        derandomize=True,
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(API_SCHEMA.find_operation_by_id(operation_id).as_strategy())
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def apply_case(example, case):
    """Take the query and the body from `case`, and keep the real ids of `example`."""
    body = example.parts["body"]
    if body is not None and isinstance(case.body, dict):
        body = case.body | {name: value for name, value in body.items() if name.endswith("Id")}
    return replace(example, parts=example.parts | {"query": case.query or {}, "body": body})


def has_input(operation):
    parameters = operation.definition.get("parameters", [])
    return get_body_schema(operation) or any(p["in"] == "query" for p in parameters)


async def list_server_errors(examples, roll_back_afterwards):
    server_errors = []
    for example in examples:
        async with roll_back_afterwards():
            response = await example.send()
        if response.is_server_error:
            server_errors.append(f"{example.operation.id} {example.parts!a:.700}")
    return server_errors


async def test_edge_value_in_any_field_causes_no_server_error(community, roll_back_afterwards):
    examples = (
        example.replace_value(location, value)
        for example in list_examples(community)
        for location, value in generate_request_replacements(example)
    )

    assert await list_server_errors(examples, roll_back_afterwards) == []


async def test_generated_request_causes_no_server_error(community, roll_back_afterwards):
    examples_by_id = {example.operation.id: example for example in list_examples(community)}
    examples = (
        apply_case(example, case)
        for operation_id, example in examples_by_id.items()
        if has_input(example.operation)
        for case in generate_cases(operation_id)
    )

    assert await list_server_errors(examples, roll_back_afterwards) == []


def generate_socket_messages(community):
    lot = {"lotId": community.ids["lot"]}
    fields_by_type = {
        # An invalid token closes the socket, so only the valid one is sent.
        "auth": None,
        "ping": {},
        "join": lot,
        "leave": lot,
        "bid": build_creation(amountUzs=START_PRICE_UZS, **lot),
    }
    for schema in list_variants(SCHEMAS["SocketClientMessage"]):
        message_type = schema["properties"]["type"]["const"]
        if fields_by_type[message_type] is None:
            continue
        message = {"type": message_type, **fields_by_type[message_type]}
        for location, value in generate_replacements(schema, message, ()):
            # A new bid id each time, or the bid would be a repeat.
            fresh_message = message | (build_creation() if "id" in message else {})
            yield fresh_message | {location[0]: value} if location else value


async def test_edge_value_in_any_socket_message_causes_no_server_error(community, open_socket):
    socket = await open_socket(community.farmer)
    server_errors = []
    for message in generate_socket_messages(community):
        await socket.websocket.send(json.dumps(message))
        reply = await socket.receive("ack", "rejection")
        if reply.get("error", {}).get("reason") in ("internal_error", "service_unavailable"):
            server_errors.append(message)

    assert server_errors == []
