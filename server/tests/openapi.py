import re
from typing import NamedTuple
from uuid import uuid4


class Operation(NamedTuple):
    method: str
    path: str
    tags: list[str]


def list_operations(app):
    """Return every operation of `app`, with a random UUID for each path parameter."""
    return [
        Operation(method, re.sub(r"\{\w+\}", str(uuid4()), path), definition.get("tags", []))
        for path, definitions in app.openapi()["paths"].items()
        for method, definition in definitions.items()
    ]
