"""A proxy on loopback in front of the test database, which can add TLS and can stop forwarding."""

import asyncio
import struct
from contextlib import asynccontextmanager, closing, suppress
from pathlib import Path

from sqlalchemy import make_url

from scrapline.core.database_urls import render_url

SSL_REQUEST = struct.pack(">II", 8, 80877103)
SOCKET_DIRECTORIES = ("/var/run/postgresql", "/tmp")


def connect_to_database(url):
    host, port = url.host or url.query.get("host"), url.port or 5432
    if host and not host.startswith("/"):
        return asyncio.open_connection(host, port)
    paths = (Path(directory, f".s.PGSQL.{port}") for directory in ([host] if host else SOCKET_DIRECTORIES))
    return asyncio.open_unix_connection(next(path for path in paths if path.exists()))


class DatabaseProxy:
    def __init__(self, database_url, tls_context):
        self.upstream_url = make_url(database_url)
        self.tls_context = tls_context
        self.url = None
        self.tasks = set()
        # While this is clear, every connection stays open and silent, as with a suspended PostgreSQL.
        self.is_forwarding = asyncio.Event()
        self.is_forwarding.set()

    async def forward_bytes(self, reader, writer):
        with closing(writer), suppress(OSError):
            while chunk := await reader.read(65536):
                await self.is_forwarding.wait()
                writer.write(chunk)

    async def serve_client(self, reader, writer):
        self.tasks.add(asyncio.current_task())
        with closing(writer), suppress(OSError, asyncio.IncompleteReadError):
            first_bytes = await reader.readexactly(len(SSL_REQUEST))
            await self.is_forwarding.wait()
            if first_bytes == SSL_REQUEST:
                writer.write(b"S" if self.tls_context else b"N")
                if self.tls_context:
                    await writer.start_tls(self.tls_context)
                first_bytes = await reader.readexactly(1)
            upstream_reader, upstream_writer = await connect_to_database(self.upstream_url)
            upstream_writer.write(first_bytes)
            await asyncio.gather(
                self.forward_bytes(reader, upstream_writer), self.forward_bytes(upstream_reader, writer)
            )


@asynccontextmanager
async def run_database_proxy(database_url, tls_context=None):
    proxy = DatabaseProxy(database_url, tls_context)
    async with await asyncio.start_server(proxy.serve_client, "127.0.0.1", 0) as server:
        host, port = server.sockets[0].getsockname()
        proxy.url = render_url(proxy.upstream_url.set(host=host, port=port, query={}))
        try:
            yield proxy
        finally:
            proxy.is_forwarding.set()
            await asyncio.gather(*proxy.tasks)
