from typing import Annotated, Literal

from pydantic import Field, RootModel

from scrapline.core.schemas import RequestModel
from scrapline.realtime.events import BaseEvent, Event


class SocketAuthentication(RequestModel):
    """The only frame that a client sends."""

    access_token: str = Field(max_length=2000)


class HeartbeatEvent(BaseEvent):
    """Confirms the authentication, then repeats so that the client can detect a dead connection."""

    type: Literal["heartbeat"] = "heartbeat"


class ServerEvent(RootModel[Annotated[Event | HeartbeatEvent, Field(discriminator="type")]]):
    """A frame that the server sends on the WebSocket at /events."""
