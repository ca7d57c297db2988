from collections import defaultdict
from dataclasses import dataclass, replace
from statistics import mode

from scrapline.localities.distance import Point

SORTING_DISTRICT_DIGIT_COUNT = 3


@dataclass(frozen=True)
class Office:
    name: str
    pin_code: str
    district: str
    state: str
    point: Point | None
    geo_quality: str

    @property
    def region(self) -> tuple[str, str]:
        """District names repeat across states."""
        return self.state, self.district


def fill_districts(offices: list[Office]) -> list[Office]:
    """Replace an empty district with the most frequent one of the PIN code, or else of its first digits."""
    regions_by_prefix = defaultdict(list)
    for office in offices:
        if office.district:
            regions_by_prefix[office.pin_code].append(office.region)
            regions_by_prefix[office.pin_code[:SORTING_DISTRICT_DIGIT_COUNT]].append(office.region)

    def fill_district(office: Office) -> Office:
        prefix = office.pin_code[:SORTING_DISTRICT_DIGIT_COUNT]
        state, district = mode(regions_by_prefix[office.pin_code] or regions_by_prefix[prefix])
        return replace(office, state=state, district=district)

    return [office if office.district else fill_district(office) for office in offices]
