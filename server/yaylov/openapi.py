"""Builds the OpenAPI document, which needs no settings and no database."""

from typing import Any

from fastapi.openapi.utils import get_openapi
from pydantic import BaseModel
from pydantic.json_schema import models_json_schema

from yaylov.core.error_handlers import ErrorResponse
from yaylov.core.errors import list_error_reasons
from yaylov.registry import DOMAINS
from yaylov.routes import create_api_router, create_socket_protocol

REF_TEMPLATE = "#/components/schemas/{model}"

JsonObject = dict[str, Any]


def create_reference(schema_name: str) -> JsonObject:
    return {"$ref": REF_TEMPLATE.format(model=schema_name)}


def list_extra_schemas() -> list[type[BaseModel]]:
    protocol = create_socket_protocol()
    models: list[type[BaseModel]] = [ErrorResponse, protocol.message_model, protocol.event_model]
    for domain in DOMAINS:
        models += domain.openapi_schemas
        for entity in domain.sync_entities:
            models += filter(None, [entity.fields_schema, entity.record_schema])
    return models


def add_enum(schemas: JsonObject, name: str, values: list[str]) -> JsonObject:
    schemas[name] = {"type": "string", "enum": values, "title": name}
    return create_reference(name)


def declare_error_responses(paths: JsonObject) -> None:
    """Replace FastAPI's 422 body, which the error handlers never send, with `ErrorResponse`."""
    content = {"application/json": {"schema": create_reference("ErrorResponse")}}
    for path_item in paths.values():
        for operation in path_item.values():
            responses = operation["responses"]
            responses.pop("422", None)
            responses["4XX"] = {"description": "Client error", "content": content}
            responses["5XX"] = {"description": "Server error", "content": content}


def build_openapi_document() -> JsonObject:
    document = get_openapi(title="Yaylov API", version="1.0.0", routes=create_api_router().routes)
    declare_error_responses(document["paths"])

    _, extra_schemas = models_json_schema(
        [(model, "validation") for model in list_extra_schemas()], ref_template=REF_TEMPLATE
    )
    schemas = extra_schemas["$defs"] | document["components"]["schemas"]
    del schemas["HTTPValidationError"], schemas["ValidationError"]

    error_reason = add_enum(schemas, "ErrorReason", list_error_reasons())
    schemas["ErrorResponse"]["properties"]["reason"] = error_reason
    entity_names = [entity.name for domain in DOMAINS for entity in domain.sync_entities]
    entity_type = add_enum(schemas, "EntityType", sorted(entity_names))
    for name in ("SyncChange", "SyncRecord"):
        schemas[name]["properties"]["entityType"] = entity_type

    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document
