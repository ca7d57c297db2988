from collections.abc import Iterable
from hashlib import blake2b
from typing import Protocol, TypeVar
from uuid import UUID

from pydantic_core import to_json

DIGEST_SIZE_BYTES = 8


class Detail(Protocol):
    id: UUID


PartT = TypeVar("PartT")
DetailT = TypeVar("DetailT", bound=Detail)


class DigestFilter:
    """Omits the parts of a response that a phone has saved with the same content."""

    def __init__(self, saved_digests: Iterable[str]) -> None:
        self._saved_digests = set(saved_digests)
        self.sent_digests: dict[str, str] = {}

    def filter_part(self, key: str, part: PartT) -> PartT | None:
        """Return `part` and record its digest under `key`, or return None if the phone has it."""
        # Without `key`, two empty pages would have one digest.
        digest = blake2b(to_json([key, part]), digest_size=DIGEST_SIZE_BYTES).hexdigest()
        if digest in self._saved_digests:
            return None
        self.sent_digests[key] = digest
        return part

    def filter_details(self, details: Iterable[DetailT]) -> list[DetailT]:
        return [detail for detail in details if self.filter_part(str(detail.id), detail) is not None]
