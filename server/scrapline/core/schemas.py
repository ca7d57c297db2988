"""Base model and field types shared by the features' request and response schemas."""

from datetime import date
from enum import StrEnum, auto
from typing import Annotated, Any, Self, TypeVar

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, Field, field_validator
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

DateT = TypeVar("DateT", bound=date)

# Date arithmetic and time zone conversion overflow near years 1 and 9999.
SUPPORTED_YEARS = range(2000, 2101)


class FieldCause(StrEnum):
    """Why a value was rejected. A validator uses it as the type of a `PydanticCustomError`."""

    INVALID_CHARACTERS = auto()
    INVALID_EMAIL = auto()
    MISSING = auto()
    TOO_LARGE = auto()
    TOO_LONG = auto()
    TOO_SMALL = auto()
    UNSUPPORTED_YEAR = auto()


def validate_year(value: DateT) -> DateT:
    if value.year not in SUPPORTED_YEARS:
        message = f"year={value.year} is outside {SUPPORTED_YEARS[0]}-{SUPPORTED_YEARS[-1]}"
        raise PydanticCustomError(FieldCause.UNSUPPORTED_YEAR, message)
    return value


CalendarDate = Annotated[date, AfterValidator(validate_year)]
Timestamp = Annotated[AwareDatetime, AfterValidator(validate_year)]
SearchTerm = Annotated[str, Field(max_length=100)]
Note = Annotated[str, Field(max_length=2000)]
Reason = Annotated[str, Field(min_length=1, max_length=500)]

GRAMS_PER_KG = 1000
PAISE_PER_RUPEE = 100
# The limit is ₹1 crore. A larger amount is a typing mistake, such as a phone number.
MAX_AMOUNT_PAISE = 1_000_000_000
Paise = Annotated[int, Field(strict=True, ge=0, le=MAX_AMOUNT_PAISE)]


class ApiModel(BaseModel):
    # Validating by alias would first look up each camelCase name on the entity or row, which is slow to fail.
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_alias=False,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
    )

    @classmethod
    def from_entity(cls, entity: object, **computed_fields: object) -> Self:
        """Read every field that `computed_fields` omits from the `entity` attribute of the same name."""
        copied_names = cls.model_fields.keys() - computed_fields.keys()
        return cls.model_validate({name: getattr(entity, name) for name in copied_names} | computed_fields)


class RequestModel(ApiModel):
    model_config = ConfigDict(
        validate_by_alias=True, extra="forbid", str_strip_whitespace=True, allow_inf_nan=False
    )

    @field_validator("*")
    @classmethod
    def reject_nul_character(cls, value: object) -> object:
        if isinstance(value, str) and "\x00" in value:
            message = "text must not contain U+0000, which PostgreSQL cannot store"
            raise PydanticCustomError(FieldCause.INVALID_CHARACTERS, message)
        return value

    def get_sent_values(self) -> dict[str, Any]:
        """Return the fields that the request contained, by attribute name."""
        return self.model_dump(exclude_unset=True, by_alias=False)


class DeviceLocation(RequestModel):
    lat: float = Field(ge=-90, le=90)
    lng: float = Field(ge=-180, le=180)
    accuracy_meters: float = Field(ge=0)
