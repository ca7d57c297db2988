from scrapline.lead_import.parsed_file import ParsedFile
from scrapline.lead_import.schemas import PreviewOptions


def parse_upload(content: bytes, options: PreviewOptions, phone_region: str) -> ParsedFile:
    """Entry point for an `Executor`, which alone imports the spreadsheet libraries."""
    from scrapline.lead_import.parsing import parse_file

    return parse_file(content, options, phone_region)
