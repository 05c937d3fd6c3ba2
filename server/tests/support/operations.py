"""The operations of the OpenAPI document."""

import re
from dataclasses import dataclass

from yaylov.openapi import build_openapi_document

DOCUMENT = build_openapi_document()
SCHEMAS = DOCUMENT["components"]["schemas"]


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    definition: dict

    @property
    def id(self):
        return self.definition["operationId"]

    @property
    def is_admin_only(self):
        return self.path.startswith("/admin")

    def fill_path(self, path_value):
        return re.sub(r"\{\w+\}", str(path_value), self.path)


OPERATIONS = [
    Operation(method, path, definition)
    for path, path_item in DOCUMENT["paths"].items()
    for method, definition in path_item.items()
]
OPERATIONS_BY_ID = {operation.id: operation for operation in OPERATIONS}
