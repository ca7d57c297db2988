import pytest

from scrapline.models import Stage
from tests.factories.orders import put_deposit_certificate
from tests.factories.stages import create_stage_move, issue_certificate
from tests.factories.vehicles import create_vehicle
from tests.responses import get_error


@pytest.fixture
async def collected_vehicle(session):
    return await create_vehicle(session, stage=Stage.COLLECTED)


@pytest.fixture
async def dismantled_vehicle(session):
    return await create_vehicle(session, stage=Stage.DISMANTLED)


async def test_number_is_recorded_without_a_stage_move(compliance_client, collected_vehicle):
    detail = (await put_deposit_certificate(compliance_client, collected_vehicle, "COD/17")).json()

    assert (detail["certificateNo"], detail["stage"]) == ("COD/17", "collected")
    assert [record["certificateNo"] for record in detail["orderRecords"]] == ["COD/17"]


async def test_only_compliance_records_the_number(manager_client, collected_vehicle):
    assert get_error(await put_deposit_certificate(manager_client, collected_vehicle, "COD/17")) == (
        403,
        "forbidden",
    )


@pytest.mark.parametrize("stage", [Stage.PICKUP_SCHEDULED, Stage.CERTIFICATE_ISSUED])
async def test_number_is_rejected_before_collection_and_after_its_stage(compliance_client, session, stage):
    vehicle = await create_vehicle(session, stage=stage)

    response = await put_deposit_certificate(compliance_client, vehicle, "COD/17")

    assert get_error(response) == (409, "stage_conflict")


@pytest.mark.parametrize(
    ("record_first", "record_second"),
    [
        (put_deposit_certificate, put_deposit_certificate),
        (put_deposit_certificate, issue_certificate),
        (issue_certificate, put_deposit_certificate),
    ],
)
async def test_early_and_stage_numbers_are_unique_together(
    compliance_client, session, dismantled_vehicle, record_first, record_second
):
    await record_first(compliance_client, await create_vehicle(session, stage=Stage.DISMANTLED), "COD/17")

    response = await record_second(compliance_client, dismantled_vehicle, "cod 17")

    assert get_error(response) == (409, "certificate_in_use")


async def test_number_stays_reserved_after_a_stage_move(
    compliance_client, yard_client, session, collected_vehicle, dismantled_vehicle
):
    await put_deposit_certificate(compliance_client, collected_vehicle, "COD/17")
    stage_move = await create_stage_move(session, collected_vehicle)
    (await yard_client.post(f"/vehicles/{collected_vehicle.id}/stage", json=stage_move)).raise_for_status()

    response = await issue_certificate(compliance_client, dismantled_vehicle, "COD/17")

    assert get_error(response) == (409, "certificate_in_use")


@pytest.mark.parametrize(
    ("record_number", "replacement"), [(put_deposit_certificate, ""), (issue_certificate, "COD/18")]
)
async def test_replaced_number_is_available_again(
    compliance_client, collected_vehicle, dismantled_vehicle, record_number, replacement
):
    await put_deposit_certificate(compliance_client, dismantled_vehicle, "COD/17")
    await record_number(compliance_client, dismantled_vehicle, replacement)

    response = await put_deposit_certificate(compliance_client, collected_vehicle, "COD/17")

    assert response.json()["certificateNo"] == "COD/17"


async def test_stage_takes_the_early_number_and_a_scrapping_number(compliance_client, dismantled_vehicle):
    await put_deposit_certificate(compliance_client, dismantled_vehicle, "COD/17")

    response = await issue_certificate(
        compliance_client, dismantled_vehicle, "COD/17", scrappingCertificateNo="CVS/9"
    )

    values = response.json()["evidence"][-1]["values"]
    assert (values["certificateNo"], values["scrappingCertificateNo"]) == ("COD/17", "CVS/9")


async def test_scrapping_number_is_unique(compliance_client, session, dismantled_vehicle):
    other_vehicle = await create_vehicle(session, stage=Stage.DISMANTLED)
    await issue_certificate(compliance_client, other_vehicle, "COD/17", scrappingCertificateNo="CVS/9")

    response = await issue_certificate(
        compliance_client, dismantled_vehicle, "COD/18", scrappingCertificateNo="cvs 9"
    )

    assert get_error(response) == (409, "scrapping_certificate_in_use")
