"""Runs the CPU-bound work on files: PDFs, spreadsheets, photos and videos.

A function that needs fpdf2, Pillow, PyAV or openpyxl imports it when called. Those libraries then take memory
only in the helper processes.
"""

from collections.abc import Callable
from functools import partial
from traceback import format_tb
from typing import Protocol, TypeVar, TypeVarTuple

from anyio import CapacityLimiter, to_process, to_thread

from scrapline.errors import ApiError

ArgumentsT = TypeVarTuple("ArgumentsT")
ResultT = TypeVar("ResultT")

# With a second process, a photo does not wait for a long export.
MAX_PROCESS_COUNT = 2


class Executor(Protocol):
    async def run(self, function: Callable[[*ArgumentsT], ResultT], *arguments: *ArgumentsT) -> ResultT:
        """`function`, its arguments and its result must be picklable."""


def call_with_traceback(function: Callable[[*ArgumentsT], ResultT], *arguments: *ArgumentsT) -> ResultT:
    """Pickling drops the traceback of an unexpected error, so this puts it in the message."""
    try:
        return function(*arguments)
    except (ApiError, OSError):
        raise
    except Exception as error:
        # The original message may quote personal data, which must not reach the log.
        stack = "".join(format_tb(error.__traceback__))
        raise RuntimeError(f"{type(error).__name__} in a helper process:\n{stack}") from None


class ProcessExecutor:
    """A helper process starts at its first use, and exits when the worker's end of its pipe closes."""

    def __init__(self) -> None:
        self.limiter = CapacityLimiter(MAX_PROCESS_COUNT)

    async def run(self, function: Callable[[*ArgumentsT], ResultT], *arguments: *ArgumentsT) -> ResultT:
        return await to_process.run_sync(
            partial(call_with_traceback, function, *arguments), limiter=self.limiter
        )


class ThreadExecutor:
    """Has no start-up delay, but competes with the event loop for the GIL."""

    async def run(self, function: Callable[[*ArgumentsT], ResultT], *arguments: *ArgumentsT) -> ResultT:
        return await to_thread.run_sync(function, *arguments)
