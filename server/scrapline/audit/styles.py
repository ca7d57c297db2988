"""Colours and text styles of the audit file. Lengths are in millimetres, and font sizes in points."""

from dataclasses import dataclass

NAVY = "#0F2247"
GOLD = "#F2B53C"
PRIMARY = "#1B3F7A"
TEXT_COLOR = "#141B2A"
SECONDARY_COLOR = "#566072"
BORDER_COLOR = "#E1E5EC"
BACKGROUND_COLOR = "#F4F6F9"
WHITE = "#FFFFFF"

LINE_HEIGHT_PER_POINT = 0.52


@dataclass(frozen=True)
class Tone:
    text_color: str
    background_color: str


NEUTRAL = Tone(PRIMARY, "#E9EFF9")
MUTED = Tone(SECONDARY_COLOR, "#ECEFF4")
WARNING = Tone("#854D0E", "#FEF3C7")
DANGER = Tone("#B42318", "#FEE9E7")


@dataclass(frozen=True)
class TextStyle:
    size: float
    color: str = TEXT_COLOR
    is_bold: bool = False

    @property
    def line_height(self) -> float:
        return self.size * LINE_HEIGHT_PER_POINT


TITLE = TextStyle(20, WHITE, is_bold=True)
SUBTITLE = TextStyle(11, GOLD, is_bold=True)
PLATE = TextStyle(20, is_bold=True)
HEADING = TextStyle(13, NAVY, is_bold=True)
BODY = TextStyle(9.5)
LABEL = TextStyle(9.5, SECONDARY_COLOR)
TABLE_HEADING = TextStyle(8.5, SECONDARY_COLOR, is_bold=True)
CAPTION = TextStyle(8, is_bold=True)
FOOTNOTE = TextStyle(7.5, SECONDARY_COLOR)
