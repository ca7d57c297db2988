"""Runs the CPU-bound work on files: PDFs, spreadsheets, photos and videos.

A function that needs fpdf2, Pillow, PyAV, openpyxl or XlsxWriter imports it when called. Those libraries then
take memory only in the helper processes.
"""

from abc import ABC, abstractmethod
from collections.abc import Callable
from functools import partial
from math import inf
from traceback import format_tb
from typing import TypeVar, TypeVarTuple

from anyio import BrokenWorkerProcess, CapacityLimiter, move_on_after, to_process, to_thread

from scrapline.core.errors import ApiError

ArgumentsT = TypeVarTuple("ArgumentsT")
ResultT = TypeVar("ResultT")

MAX_PROCESS_COUNT = 2
# This timeout equals the app's longest request timeout.
CALL_TIMEOUT_SECONDS = 120


class Executor(ABC):
    def __init__(self) -> None:
        self.bulk_limiter = CapacityLimiter(MAX_PROCESS_COUNT - 1)

    @abstractmethod
    async def run_function(
        self, function: Callable[[*ArgumentsT], ResultT], *arguments: *ArgumentsT
    ) -> ResultT:
        """Return the result of calling `function` outside the event loop.

        `function`, its arguments and its result must be picklable.
        """

    async def run_bulk_job(
        self, function: Callable[[*ArgumentsT], ResultT], *arguments: *ArgumentsT
    ) -> ResultT:
        """Run an import or export that can take seconds. Such jobs leave one process free for uploads."""
        async with self.bulk_limiter:
            return await self.run_function(function, *arguments)


def call_with_traceback(function: Callable[[*ArgumentsT], ResultT], *arguments: *ArgumentsT) -> ResultT:
    """Call `function`, and put an unexpected error's traceback in its message, since pickling drops it."""
    try:
        return function(*arguments)
    except (ApiError, OSError):
        raise
    except Exception as error:
        # The original message may quote personal data, which must not reach the log.
        stack = "".join(format_tb(error.__traceback__))
        raise RuntimeError(f"{type(error).__name__} in a helper process:\n{stack}") from None


class ProcessExecutor(Executor):
    """A helper process starts at its first use, and exits when the worker's end of its pipe closes."""

    def __init__(self, timeout_seconds: float = CALL_TIMEOUT_SECONDS) -> None:
        super().__init__()
        self.timeout_seconds = timeout_seconds
        self.process_limiter = CapacityLimiter(MAX_PROCESS_COUNT)

    async def run_function(
        self, function: Callable[[*ArgumentsT], ResultT], *arguments: *ArgumentsT
    ) -> ResultT:
        call = partial(call_with_traceback, function, *arguments)
        # The limiter is acquired outside `run_sync`, so that the timeout excludes the wait for a process.
        async with self.process_limiter:
            with move_on_after(self.timeout_seconds):
                return await to_process.run_sync(call, cancellable=True, limiter=CapacityLimiter(inf))
        # A `TimeoutError` is an `OSError`, which an upload would report as a storage failure.
        raise BrokenWorkerProcess(f"helper process was killed after timeout_seconds={self.timeout_seconds}")


class ThreadExecutor(Executor):
    """Has no start-up delay, but competes with the event loop for the GIL."""

    async def run_function(
        self, function: Callable[[*ArgumentsT], ResultT], *arguments: *ArgumentsT
    ) -> ResultT:
        return await to_thread.run_sync(function, *arguments)
