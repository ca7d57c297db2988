import json

from dev.main import create_dev_app
from dev.settings import SERVER_DIRECTORY

if __name__ == "__main__":
    document = json.dumps(create_dev_app().openapi(), indent=2)
    (SERVER_DIRECTORY / "openapi.json").write_text(f"{document}\n", encoding="utf-8")
