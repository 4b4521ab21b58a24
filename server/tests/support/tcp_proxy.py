import asyncio
from contextlib import contextmanager, suppress
from threading import Thread

from harness.servers import find_free_port


class TcpProxy:
    """Forwards a loopback port, so that a test can disconnect a service without stopping it."""

    def __init__(self, open_upstream):
        self.port = find_free_port()
        self._open_upstream = open_upstream
        self._writers = []
        self._loop = asyncio.new_event_loop()
        self._thread = Thread(target=self._loop.run_forever, daemon=True)

    def __enter__(self):
        self._thread.start()
        self._run_coroutine(self._listen())
        return self

    def __exit__(self, *_):
        self._run_coroutine(self._disconnect())
        self._loop.call_soon_threadsafe(self._loop.stop)
        self._thread.join()
        self._loop.close()

    @contextmanager
    def simulate_outage(self):
        self._run_coroutine(self._disconnect())
        try:
            yield
        finally:
            self._run_coroutine(self._listen())

    def _run_coroutine(self, coroutine):
        asyncio.run_coroutine_threadsafe(coroutine, self._loop).result()

    async def _listen(self):
        self._server = await asyncio.start_server(self._handle_connection, "127.0.0.1", self.port)

    async def _disconnect(self):
        self._server.close()
        for writer in self._writers:
            writer.close()
        await asyncio.gather(*asyncio.all_tasks() - {asyncio.current_task()})

    async def _handle_connection(self, reader, writer):
        self._writers.append(writer)
        upstream_reader, upstream_writer = await self._open_upstream()
        await asyncio.gather(
            _copy_stream(reader, upstream_writer), _copy_stream(upstream_reader, writer)
        )


async def _copy_stream(reader, writer):
    with suppress(ConnectionError):
        while data := await reader.read(65536):
            writer.write(data)
    writer.close()
