from enum import StrEnum, auto


class TextCode(StrEnum):
    """Text that the server writes into a column of user text. The app translates it."""

    AGENT_UNAVAILABLE = auto()
    ERASED_CUSTOMER = auto()
    ERASED_TASK = auto()
    ERASED_TEXT = auto()
    FOLLOW_UP_TASK = auto()
    IMPORTED_FUEL = auto()
    IMPORTED_PHONE = auto()
    IMPORTED_REGISTRATION = auto()
    IMPORTED_SOURCE = auto()
    IMPORTED_YEAR = auto()
    PICKUP_TASK = auto()
    REBOOKING_TASK = auto()
    WEBSITE_INQUIRY = auto()

    def build_text(self, value: str | None = None) -> str:
        """Return "[code]" or "[code] value". The app recognizes it only as a whole line."""
        return f"[{self}] {value}" if value else f"[{self}]"
