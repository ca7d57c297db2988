"""What `ServerProcess` runs: uvicorn with the real application and a clock stopped at `NOW`."""

import multiprocessing
import os
import signal
import sys
from threading import Thread

import uvicorn
from sqlalchemy import Engine, event

from dev.clock import AdjustableClock
from scrapline.auth.passwords import password_context
from scrapline.core.logs import configure_logging
from scrapline.main import create_app
from scrapline.notifications.gateway import WebSocketPushGateway
from tests.times import NOW


def kill_own_process(*_arguments):
    os.kill(os.getpid(), signal.SIGKILL)


def exit_with_parent():
    multiprocessing.parent_process().join()
    kill_own_process()


def run_server(settings, server_socket, log_path, *, kill_at_fsync=False, discard_writes=False):
    Thread(target=exit_with_parent, daemon=True).start()
    with log_path.open("a") as log_file:
        os.dup2(log_file.fileno(), sys.stderr.fileno())
    # Under the file size limit of a full-disk test, an import would leave a truncated .pyc file.
    sys.dont_write_bytecode = True
    if kill_at_fsync:
        os.fsync = kill_own_process
    if discard_writes:
        event.listen(Engine, "commit", lambda connection: connection.connection.rollback())
    # At the production cost, bcrypt would dominate the duration of the fuzzing tests.
    password_context.update(bcrypt_sha256__rounds=4)
    configure_logging()
    app = create_app(settings, AdjustableClock(NOW), WebSocketPushGateway())
    # A client fails on a connection that the server closes at the moment of its reuse.
    config = uvicorn.Config(app, log_config=None, log_level="info", timeout_keep_alive=3600)
    uvicorn.Server(config).run([server_socket])
