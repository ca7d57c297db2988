from scrapline.core.schemas import ApiModel, RequestModel, SearchTerm


class LocalityQuery(RequestModel):
    search: SearchTerm = ""


class LocalitySummary(ApiModel):
    id: int
    label: str
    lat: float
    lng: float
