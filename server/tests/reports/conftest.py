import pytest

from tests.factories.reports import build_report_definition


def get_group_label(group):
    return (
        group["period"]["startDate"]
        if group["period"]
        else group["source"] or group["stage"] or group["name"]
    )


@pytest.fixture
def post_report(manager_client):
    async def post_report(**overrides):
        return await manager_client.post("/reports/run", json=build_report_definition(**overrides))

    return post_report


@pytest.fixture
def fetch_total(post_report):
    """Return a function that computes one metric's total, by default for June."""

    async def fetch_total(metric, **overrides):
        response = await post_report(metrics=[metric], **{"groupBy": "month"} | overrides)
        return response.raise_for_status().json()["columns"][0]["total"]

    return fetch_total


@pytest.fixture
def fetch_rows(post_report):
    """Return a function that runs a report and returns its rows as (label, *values)."""

    async def fetch_rows(**overrides):
        result = (await post_report(**overrides)).raise_for_status().json()
        labels = map(get_group_label, result["groups"])
        return list(zip(labels, *(column["values"] for column in result["columns"]), strict=True))

    return fetch_rows
