"""Runs the CPU-bound work on files: PDFs, spreadsheets, photos and videos.

A function that needs fpdf2, Pillow, PyAV, Calamine or XlsxWriter imports it when called. Those libraries then
take memory only in the helper processes.
"""

import gc
import resource
import sys
from abc import ABC, abstractmethod
from collections.abc import Callable
from functools import partial
from math import inf
from traceback import format_tb
from typing import TypeVar, TypeVarTuple

from anyio import BrokenWorkerProcess, CapacityLimiter, move_on_after, to_process, to_thread

from scrapline.core.errors import ApiError, ErrorCode, InvalidInputError

ArgumentsT = TypeVarTuple("ArgumentsT")
ResultT = TypeVar("ResultT")

MAX_PROCESS_COUNT = 2
# This timeout equals the app's longest request timeout.
CALL_TIMEOUT_SECONDS = 120
MAX_PROCESS_MEMORY_BYTES = 768 * 1024 * 1024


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


def limit_process_memory() -> None:
    """Make an allocation above MAX_PROCESS_MEMORY_BYTES fail. Only Linux counts mappings in RLIMIT_DATA."""
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_DATA)
    is_higher = soft_limit == resource.RLIM_INFINITY or soft_limit > MAX_PROCESS_MEMORY_BYTES
    if sys.platform == "linux" and is_higher:
        resource.setrlimit(resource.RLIMIT_DATA, (MAX_PROCESS_MEMORY_BYTES, hard_limit))


def call_in_helper(function: Callable[[*ArgumentsT], ResultT], *arguments: *ArgumentsT) -> ResultT:
    """Call `function`, and put an unexpected error's traceback in its message, since pickling drops it."""
    limit_process_memory()
    # At the default threshold of 700 allocations, the collector takes a third of the time of a large import.
    gc.set_threshold(50_000)
    try:
        return function(*arguments)
    except (ApiError, OSError):
        raise
    except MemoryError:
        message = f"file needs more than MAX_PROCESS_MEMORY_BYTES={MAX_PROCESS_MEMORY_BYTES}"
        raise InvalidInputError(ErrorCode.REQUEST_TOO_LARGE, message) from None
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
        call = partial(call_in_helper, function, *arguments)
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
