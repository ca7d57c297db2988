"""Chooses a reader by a file's content, because exports often have the wrong extension."""

import re

from scrapline.core.errors import ErrorCode, InvalidInputError
from scrapline.intake.csv_reader import read_csv
from scrapline.intake.limits import MAX_FILE_BYTES
from scrapline.intake.tables import Sheet
from scrapline.intake.workbook_reader import ZIP_SIGNATURE, read_workbook

# Both an .xls file and an encrypted .xlsx file are OLE compound files.
COMPOUND_FILE_SIGNATURE = bytes.fromhex("d0cf11e0a1b11ae1")
ENCRYPTED_STREAM_NAME = "EncryptedPackage".encode("utf-16-le")
UNSUPPORTED_SIGNATURES = {
    "vCard": r"BEGIN:VCARD",
    "PDF": r"%PDF-",
    "Word": r"PK\x03\x04.*word/|\{\\rtf",
    "HTML": r"<(!doctype html|html|head|meta|style|div|table)\b",
    "XML": r"<\?xml",
    "JSON": r'(\[\s*)?\{\s*"',
}
SIGNATURE_SEARCH_BYTES = 4096


def reject_unsupported_format(content: bytes) -> None:
    # Without the other bytes, a signature is the same in UTF-8 and UTF-16, and after a byte order mark.
    leading_text = content[:SIGNATURE_SEARCH_BYTES].decode("ascii", "ignore").replace("\x00", "").lstrip()
    for format_name, signature in UNSUPPORTED_SIGNATURES.items():
        if re.match(signature, leading_text, re.IGNORECASE | re.DOTALL):
            message = f"file has the unsupported format_name={format_name}"
            raise InvalidInputError(ErrorCode.IMPORT_UNSUPPORTED_FORMAT, message, format_name=format_name)


def read_sheets(content: bytes) -> list[Sheet]:
    if len(content) > MAX_FILE_BYTES:
        message = f"size_bytes={len(content)} exceeds MAX_FILE_BYTES={MAX_FILE_BYTES}"
        raise InvalidInputError(ErrorCode.REQUEST_TOO_LARGE, message)
    reject_unsupported_format(content)
    if content.startswith(COMPOUND_FILE_SIGNATURE) and ENCRYPTED_STREAM_NAME in content:
        raise InvalidInputError(ErrorCode.IMPORT_PASSWORD_PROTECTED, "file is an encrypted workbook")
    if content.startswith((ZIP_SIGNATURE, COMPOUND_FILE_SIGNATURE)):
        return read_workbook(content)
    return [read_csv(content)]
