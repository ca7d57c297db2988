import json

from dev.main import create_dev_app
from dev.settings import SERVER_DIRECTORY

if __name__ == "__main__":
    document = create_dev_app().openapi()
    (SERVER_DIRECTORY / "openapi.json").write_text(f"{json.dumps(document, indent=2)}\n", encoding="utf-8")
