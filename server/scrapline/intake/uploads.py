from scrapline.intake.parsed_file import ParsedFile
from scrapline.intake.rows import Locale
from scrapline.intake.schemas import PreviewOptions


def parse_upload(content: bytes, options: PreviewOptions, locale: Locale) -> ParsedFile:
    """Parse the file. The import is local, so that only an `Executor` process loads the readers."""
    from scrapline.intake.parsing import parse_file

    return parse_file(content, options, locale)
