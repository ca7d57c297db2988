"""Generated files that the app passes to the phone's share sheet."""

from base64 import b64encode
from typing import Self

from pydantic import Field

from scrapline.core.schemas import ApiModel
from scrapline.core.text import is_word_character

# At 4 bytes a character, a stem and its suffix stay under the file systems' limit of 255 bytes.
MAX_FILE_STEM_LENGTH = 50


class ExportedFile(ApiModel):
    file_name: str
    media_type: str
    content_base64: str = Field(description="A phone's file API takes binary content in Base64.")

    @classmethod
    def from_content(cls, content: bytes, *, file_name: str, media_type: str) -> Self:
        return cls(file_name=file_name, media_type=media_type, content_base64=b64encode(content).decode())


def build_file_stem(text: str, *, default: str) -> str:
    characters = (character if is_word_character(character) else " " for character in text)
    return "-".join("".join(characters)[:MAX_FILE_STEM_LENGTH].split()) or default
