import asyncio
from contextlib import asynccontextmanager, closing

from tests.polling import TIMEOUT_SECONDS


@asynccontextmanager
async def open_request(request):
    """Send the headers of the httpx `request`, and yield the streams once the route reads the body."""
    reader, writer = await asyncio.open_connection(request.url.host, request.url.port)
    headers = {**request.headers, "connection": "close", "expect": "100-continue"}
    lines = [f"{request.method} {request.url.path} HTTP/1.1", *map(": ".join, headers.items()), "", ""]
    with closing(writer):
        async with asyncio.timeout(TIMEOUT_SECONDS):
            writer.write("\r\n".join(lines).encode())
            await reader.readuntil(b"100 Continue\r\n\r\n")
            yield reader, writer
