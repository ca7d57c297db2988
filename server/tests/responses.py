from base64 import b64decode
from datetime import datetime
from io import BytesIO


def get_error(response):
    return response.status_code, response.json().get("code")


def get_item_ids(response):
    return [item["id"] for item in response.json()["items"]]


def get_time(response, field_name):
    return datetime.fromisoformat(response.json()[field_name])


def decode_file(response):
    return BytesIO(b64decode(response.raise_for_status().json()["contentBase64"]))
