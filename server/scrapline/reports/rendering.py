from scrapline.core.files import ExportedFile
from scrapline.reports.schemas import NamedReport, ReportResult


def render_report_file(report: NamedReport, result: ReportResult) -> ExportedFile:
    """Entry point for an `Executor`, which alone imports XlsxWriter."""
    from scrapline.reports.export import build_report_file

    return build_report_file(report, result)
