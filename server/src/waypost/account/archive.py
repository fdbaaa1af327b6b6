from collections.abc import Iterator
from tempfile import TemporaryFile

from zipstream import ZipStream

from waypost.media.storage import read_object


class StreamedArchive:
    """An uncompressed ZIP whose size is known in advance, with one entry in memory at a time.

    Text is spooled to a temporary file, so that streaming needs no database connection.
    """

    def __init__(self) -> None:
        self._zip_stream = ZipStream(sized=True)
        self._spool_file = TemporaryFile()  # noqa: SIM115 (stream_chunks closes it)

    @property
    def size_bytes(self) -> int:
        return len(self._zip_stream)

    def add_text(self, entry_name: str, text: str) -> None:
        offset = self._spool_file.tell()
        size_bytes = self._spool_file.write(text.encode())
        self._zip_stream.add(self._read_spool(offset, size_bytes), entry_name, size=size_bytes)

    def add_object(self, entry_name: str, object_path: str, size_bytes: int) -> None:
        self._zip_stream.add(self._read_object(object_path), entry_name, size=size_bytes)

    def stream_chunks(self) -> Iterator[bytes]:
        with self._spool_file:
            yield from self._zip_stream

    def _read_spool(self, offset: int, size_bytes: int) -> Iterator[bytes]:
        self._spool_file.seek(offset)
        yield self._spool_file.read(size_bytes)

    @staticmethod
    def _read_object(object_path: str) -> Iterator[bytes]:
        yield read_object(object_path)
