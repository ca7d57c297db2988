import json

from pydantic import TypeAdapter
from pydantic.json_schema import models_json_schema

from dev.main import create_dev_app
from dev.settings import SERVER_DIRECTORY
from scrapline.models import TextCode
from scrapline.realtime.schemas import ServerEvent, SocketAuthentication

if __name__ == "__main__":
    document = create_dev_app().openapi()
    # OpenAPI cannot describe a WebSocket route, so its frames are added as plain schemas.
    _references, frame_schemas = models_json_schema(
        [(ServerEvent, "serialization"), (SocketAuthentication, "validation")],
        ref_template="#/components/schemas/{model}",
    )
    document["components"]["schemas"] |= frame_schemas["$defs"]
    # No field has this type: its values occur inside strings.
    document["components"]["schemas"]["TextCode"] = TypeAdapter(TextCode).json_schema()
    (SERVER_DIRECTORY / "openapi.json").write_text(f"{json.dumps(document, indent=2)}\n", encoding="utf-8")
