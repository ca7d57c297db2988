from scrapline.core.files import ExportedFile
from scrapline.reports.schemas import NamedReport, ReportResult


def render_report_file(report: NamedReport, result: ReportResult) -> ExportedFile:
    """Return the workbook. The import is local, so that only an `Executor` process loads XlsxWriter."""
    from scrapline.reports.export import build_report_file

    return build_report_file(report, result)
