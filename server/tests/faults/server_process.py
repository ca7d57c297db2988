import multiprocessing
import socket

from httpx import AsyncClient

from tests.faults.application import run_server
from tests.polling import TIMEOUT_SECONDS, wait_until

JOB_INTERVAL_SECONDS = 0.2

# Importing the application takes seconds. The fork server does it once for all processes.
process_context = multiprocessing.get_context("forkserver")
process_context.set_forkserver_preload(["scrapline.main", "scrapline.media.processing"])


class ServerProcess:
    """A uvicorn process on loopback. This object owns the listening socket, so `url` survives a restart."""

    def __init__(self, settings, output_directory):
        self.media_directory = output_directory / "media"
        self.media_directory.mkdir()
        self.process = None
        self._log_path = output_directory / "server.log"
        self._log_path.touch()
        self._socket = socket.create_server(("127.0.0.1", 0))
        self.url = f"http://127.0.0.1:{self._socket.getsockname()[1]}"
        self._settings = settings.model_copy(
            update={"media_directory": self.media_directory, "job_interval_seconds": JOB_INTERVAL_SECONDS}
        )

    @property
    def is_running(self):
        return self.process is not None and self.process.is_alive()

    async def start(self, **options):
        """Replace the running process, if any. `options` are those of `run_server`."""
        self.kill()
        self.flush_log()
        self.process = process_context.Process(
            target=run_server, args=(self._settings, self._socket, self._log_path), kwargs=options
        )
        self.process.start()
        await self.wait_for_log("Application startup complete")

    def kill(self):
        if self.process:
            self.process.kill()
            self.process.join()

    def close(self):
        self.kill()
        self._socket.close()

    def create_client(self, **options):
        return AsyncClient(base_url=self.url, timeout=TIMEOUT_SECONDS, trust_env=False, **options)

    def read_log(self):
        return self._log_path.read_text()

    async def wait_for_log(self, expected_text):
        await wait_until(lambda: expected_text in self.read_log() or not self.is_running)
        assert self.is_running, f"server exited with exitcode={self.process.exitcode}:\n{self.read_log()}"

    def flush_log(self):
        """Move the log to the captured output, which pytest shows for a failed test."""
        print(self.read_log(), end="")
        self._log_path.write_text("")
