"""Reads .xlsx, .xls, .xlsb and .ods files."""

import json
import re
import signal
import subprocess
import sys
from collections import Counter
from io import BytesIO
from zipfile import ZipFile, ZipInfo

from scrapline.core.errors import ErrorCode, InvalidInputError
from scrapline.intake import workbook_process
from scrapline.intake.limits import MAX_EXPANDED_BYTES
from scrapline.intake.tables import Sheet, SheetRow
from scrapline.intake.workbook_process import ExitCode

ZIP_SIGNATURE = b"PK\x03\x04"
READ_TIMEOUT_SECONDS = 60
SHARED_STRING_REFERENCE = re.compile(rb't="s"[^<>]{0,50}><v>(\d{1,9})<')
ERROR_CODES_BY_EXIT_CODE: dict[int, ErrorCode] = {
    ExitCode.UNREADABLE: ErrorCode.IMPORT_UNREADABLE,
    ExitCode.PASSWORD_PROTECTED: ErrorCode.IMPORT_PASSWORD_PROTECTED,
    ExitCode.TOO_LARGE: ErrorCode.IMPORT_WORKBOOK_TOO_LARGE,
    -signal.SIGABRT: ErrorCode.IMPORT_WORKBOOK_TOO_LARGE,
}


def read_entry(archive: ZipFile, entry: ZipInfo | str) -> bytes:
    # Without a size, zipfile would expand all of an entry that is larger than it declares.
    with archive.open(entry) as file:
        return file.read(MAX_EXPANDED_BYTES)


def count_shared_string_bytes(archive: ZipFile) -> int:
    """Return the size that the shared strings of an XLSX workbook have once each cell holds a copy."""
    if "xl/sharedStrings.xml" not in archive.namelist():
        return 0
    string_sizes = dict(enumerate(map(len, read_entry(archive, "xl/sharedStrings.xml").split(b"</si>"))))
    return sum(
        string_sizes.get(int(index), 0) * cell_count
        for entry in archive.infolist()
        for index, cell_count in Counter(SHARED_STRING_REFERENCE.findall(read_entry(archive, entry))).items()
    )


def require_expanded_size(content: bytes) -> None:
    """Raise InvalidInputError if the XML or the cells of a zipped workbook exceed MAX_EXPANDED_BYTES."""
    try:
        with ZipFile(BytesIO(content)) as archive:
            expanded_bytes = sum(entry.file_size for entry in archive.infolist())
            if expanded_bytes <= MAX_EXPANDED_BYTES:
                expanded_bytes = count_shared_string_bytes(archive)
    # zipfile has no base exception: a damaged file raises ZIP, zlib, end-of-file, value or runtime errors.
    except Exception as error:
        message = f"file is not a valid ZIP archive: {type(error).__name__}"
        raise InvalidInputError(ErrorCode.IMPORT_UNREADABLE, message) from error
    if expanded_bytes > MAX_EXPANDED_BYTES:
        message = f"expanded_bytes={expanded_bytes} exceeds MAX_EXPANDED_BYTES={MAX_EXPANDED_BYTES}"
        raise InvalidInputError(ErrorCode.IMPORT_WORKBOOK_TOO_LARGE, message)


def read_workbook(content: bytes) -> list[Sheet]:
    """Return the visible sheets."""
    if content.startswith(ZIP_SIGNATURE):
        require_expanded_size(content)
    command = [sys.executable, "-m", workbook_process.__name__]
    try:
        process = subprocess.run(command, input=content, capture_output=True, timeout=READ_TIMEOUT_SECONDS)
    except subprocess.TimeoutExpired as error:
        message = f"reading the workbook exceeds READ_TIMEOUT_SECONDS={READ_TIMEOUT_SECONDS}"
        raise InvalidInputError(ErrorCode.IMPORT_WORKBOOK_TOO_LARGE, message) from error
    if error_code := ERROR_CODES_BY_EXIT_CODE.get(process.returncode):
        raise InvalidInputError(error_code, f"workbook reader ended with exit_code={process.returncode}")
    process.check_returncode()
    return [
        Sheet(name, [SheetRow(*row) for row in rows]) for name, rows in json.loads(process.stdout).items()
    ]
