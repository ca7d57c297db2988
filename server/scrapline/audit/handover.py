"""Prints the handover of a collection, in the audit file and on the receipt."""

from scrapline.audit import styles
from scrapline.audit.document import LABEL_WIDTH, PAGE_MARGIN, Document, Fields
from scrapline.audit.formatting import format_term
from scrapline.models import EvidenceAddition, StageRecord
from scrapline.vehicles.handover_schemas import SIGNATURE_HEIGHT, SIGNATURE_WIDTH

SIGNATURE_WIDTH_MM = 65
SIGNATURE_PADDING_MM = 2


def list_handover_fields(record: StageRecord | EvidenceAddition) -> Fields:
    yield "Missing parts", ", ".join(map(format_term, record.missing_parts))
    yield "Handed over by", record.handed_over_by


def draw_signature(document: Document, signature: str) -> None:
    """Draw the SVG path `signature` as a row below the fields. An empty path draws nothing."""
    if not signature:
        return
    scale = SIGNATURE_WIDTH_MM / SIGNATURE_WIDTH
    height = SIGNATURE_HEIGHT * scale + 2 * SIGNATURE_PADDING_MM
    document.reserve_height(height)
    left, top = PAGE_MARGIN + LABEL_WIDTH, document.y + SIGNATURE_PADDING_MM
    document.set_y(top)
    document.write_text("Signature", styles.LABEL)
    with document.local_context(stroke_cap_style="round", stroke_join_style="round"):
        document.set_draw_color(styles.PRIMARY)
        document.set_line_width(0.45)
        for stroke in signature.split("M")[1:]:
            points = [point.split() for point in stroke.split("L")]
            document.polyline([(left + int(x) * scale, top + int(y) * scale) for x, y in points])
    document.set_y(top + height - SIGNATURE_PADDING_MM)
    document.draw_divider()
