from datetime import datetime


def get_error(response):
    return response.status_code, response.json().get("code")


def get_item_ids(response):
    return [item["id"] for item in response.json()["items"]]


def get_time(response, field_name):
    return datetime.fromisoformat(response.json()[field_name])
