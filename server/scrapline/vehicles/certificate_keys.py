"""Keeps each certificate number unique among vehicles, ignoring case, spaces and punctuation."""

from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from scrapline.database import violates_constraint
from scrapline.errors import ConflictError, ErrorCode
from scrapline.models import Vehicle
from scrapline.text import compact_identifier
from scrapline.vehicles.evidence import Evidence
from scrapline.vehicles.stage_schemas import StageField


def build_certificate_key(certificate_no: str | float | None) -> str | None:
    return compact_identifier(str(certificate_no)) if certificate_no else None


async def flush_certificate_keys(
    session: AsyncSession, vehicle: Vehicle, certification: Evidence | None
) -> None:
    """`certification` is the evidence of `certificate_issued`. Its number replaces one recorded earlier."""
    values = certification.values if certification else {}
    if values and vehicle.deposit_certificate_no:
        vehicle.deposit_certificate_no = str(values[StageField.CERTIFICATE_NO])
    deposit_key = build_certificate_key(values.get(StageField.CERTIFICATE_NO, vehicle.deposit_certificate_no))
    scrapping_key = build_certificate_key(values.get(StageField.SCRAPPING_CERTIFICATE_NO))
    vehicle.certificate_key, vehicle.scrapping_certificate_key = deposit_key, scrapping_key

    try:
        await session.flush()
    except IntegrityError as error:
        if violates_constraint(error, "uq_vehicles_certificate_key"):
            message = f"certificate_key={deposit_key} belongs to another vehicle"
            raise ConflictError(ErrorCode.CERTIFICATE_IN_USE, message) from error
        if violates_constraint(error, "uq_vehicles_scrapping_certificate_key"):
            message = f"scrapping_certificate_key={scrapping_key} belongs to another vehicle"
            raise ConflictError(ErrorCode.SCRAPPING_CERTIFICATE_IN_USE, message) from error
        raise
