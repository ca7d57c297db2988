from scrapline.schemas import ApiModel


class LocalitySummary(ApiModel):
    id: int
    label: str
    lat: float
    lng: float
