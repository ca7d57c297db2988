from typing import Annotated

from pydantic import Field, StringConstraints

from scrapline.schemas import ApiModel, RequestModel

Password = Annotated[str, StringConstraints(strip_whitespace=False, min_length=1, max_length=256)]


class Credentials(RequestModel):
    email: Annotated[str, StringConstraints(to_lower=True, min_length=1, max_length=254)]
    password: Password
    device_id: str = Field(min_length=1, max_length=200)


class RefreshTokenRequest(RequestModel):
    refresh_token: str = Field(max_length=200)


class AuthTokens(ApiModel):
    access_token: str
    refresh_token: str
