from threading import Lock
from typing import BinaryIO

from PIL import Image
from pypdfium2 import PdfDocument, PdfiumError

from scrapline.core.errors import ErrorCode, InvalidInputError
from scrapline.media.limits import MAX_PDF_BYTES

PDF_SIGNATURE = b"%PDF-"
# The audit file prints the first page from the thumbnail, so it is larger than a photo's.
PAGE_EDGE_PIXELS = 800

# PDFium is not thread-safe, and `ThreadExecutor` runs uploads concurrently.
pdfium_lock = Lock()


def is_pdf(file: BinaryIO) -> bool:
    signature = file.read(len(PDF_SIGNATURE))
    file.seek(0)
    return signature == PDF_SIGNATURE


def render_first_page(content: bytes) -> Image.Image:
    """Return the first page as an image. Raise ValueError for a corrupt or password-protected PDF."""
    try:
        with pdfium_lock, PdfDocument(content) as document:
            page = document[0]
            bitmap = page.render(scale=PAGE_EDGE_PIXELS / max(*page.get_size(), 1))
            image: Image.Image = bitmap.to_pil().copy()
            bitmap.close()
            return image
    except PdfiumError as error:
        raise ValueError(str(error)) from error


def copy_pdf(file: BinaryIO, output: BinaryIO) -> Image.Image:
    """Copy the PDF unchanged, which keeps its digital signature valid, and return its first page."""
    content = file.read(MAX_PDF_BYTES + 1)
    if len(content) > MAX_PDF_BYTES:
        raise InvalidInputError(ErrorCode.MEDIA_TOO_LARGE, f"PDF exceeds MAX_PDF_BYTES={MAX_PDF_BYTES}")
    first_page = render_first_page(content)
    output.write(content)
    return first_page
