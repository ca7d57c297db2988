"""Layout parts of the audit file and the receipt. All text passes through `prepare_text`."""

from collections.abc import Iterable, Sequence
from datetime import datetime

from fpdf import FPDF

from scrapline.audit import styles
from scrapline.audit.line_breaking import break_lines
from scrapline.audit.styles import TextStyle, Tone
from scrapline.audit.typefaces import escape_missing_glyphs, get_font_path, list_families, needs_shaping

PAGE_MARGIN = 16
BOTTOM_MARGIN = 20
FOOTER_OFFSET = 13
LABEL_WIDTH = 58
CELL_PADDING = 1.0
COLUMN_GAP = 3
# This height fits a heading, its note and the start of its first record.
MIN_SECTION_HEIGHT = 56
# A banner moves to the next page unless this height remains below it.
MIN_FOLLOWING_HEIGHT = 24
# A taller row continues on the next page instead of leaving a gap.
MAX_UNBROKEN_HEIGHT = 100

Fields = Iterable[tuple[str, str | None]]


class Document(FPDF):
    def __init__(self) -> None:
        super().__init__(format="A4")
        self.current_banner: str | None = None
        self.set_margins(PAGE_MARGIN, PAGE_MARGIN)
        self.set_auto_page_break(True, BOTTOM_MARGIN)
        self.c_margin = 0
        # The default alias would replace "{nb}" in users' text with the page count.
        self.alias_nb_pages("")
        self.add_page()

    def set_properties(self, title: str, author: str, created_at: datetime) -> None:
        self.set_title(title)
        self.set_author(author)
        self.set_creator("Scrapline")
        self.set_creation_date(created_at)

    def prepare_text(self, text: str, style: TextStyle) -> str:
        """Select the fonts and colour for `text`, and return it in printable form."""
        escaped_text = escape_missing_glyphs(text)
        families = list_families(escaped_text)
        font_style = "B" if style.is_bold else ""
        for family in families:
            if f"{family.lower()}{font_style}" not in self.fonts:
                self.add_font(family, font_style, get_font_path(family, is_bold=style.is_bold))
        self.set_font(families[0], font_style, style.size)
        self.set_fallback_fonts(families[1:])
        # Shaping dominates the layout time, so text that does not need it skips it.
        self.set_text_shaping(needs_shaping(escaped_text))
        self.set_text_color(style.color)
        return escaped_text

    def prepare_lines(self, text: str, style: TextStyle, width: float) -> list[str]:
        return break_lines(self.prepare_text(text, style), width, self.get_string_width)

    def measure_height(self, text: str, style: TextStyle, width: float) -> float:
        return len(self.prepare_lines(text, style, width)) * style.line_height

    def write_text(
        self, text: str, style: TextStyle, *, x: float = PAGE_MARGIN, width: float = 0, align: str = "L"
    ) -> None:
        """Write wrapped text. A `width` of 0 extends to the right margin."""
        for line in self.prepare_lines(text, style, width or self.w - self.r_margin - x):
            self.set_x(x)
            self.cell(width, style.line_height, line, align=align, new_x="LMARGIN", new_y="NEXT")

    def fill_rectangle(self, color: str, x: float, y: float, width: float, height: float) -> None:
        self.set_fill_color(color)
        self.rect(x, y, width, height, "F")

    def draw_divider(self) -> None:
        self.fill_rectangle(styles.BORDER_COLOR, PAGE_MARGIN, self.y, self.epw, 0.2)

    def reserve_height(self, height: float) -> None:
        if self.will_page_break(height):
            self.add_page()
            if self.current_banner:
                self.write_text(f"{self.current_banner}, continued", styles.TABLE_HEADING)
                self.ln(2)

    def write_heading(self, title: str) -> None:
        self.current_banner = None
        self.ln(6)
        self.reserve_height(MIN_SECTION_HEIGHT)
        self.start_section(title)
        self.fill_rectangle(styles.GOLD, PAGE_MARGIN, self.y + 0.6, 1.3, 5.4)
        self.write_text(title, styles.HEADING, x=PAGE_MARGIN + 4)
        self.ln(1.5)

    def write_banner(self, text: str, tone: Tone) -> None:
        style = TextStyle(10.5, tone.text_color, is_bold=True)
        text_width = self.epw - 2 * COLUMN_GAP
        height = self.measure_height(text, style, text_width) + 3
        self.current_banner = None
        self.ln(4)
        self.reserve_height(height + MIN_FOLLOWING_HEIGHT)
        self.fill_rectangle(tone.background_color, PAGE_MARGIN, self.y, self.epw, height)
        self.ln(1.5)
        self.write_text(text, style, x=PAGE_MARGIN + COLUMN_GAP, width=text_width)
        self.ln(2)
        self.current_banner = text

    def write_row(
        self, texts: Sequence[str], cell_styles: Sequence[TextStyle], widths: Sequence[float]
    ) -> None:
        """Write one table row. Only the last cell may be taller than MAX_UNBROKEN_HEIGHT."""
        cells = list(zip(texts, cell_styles, widths, strict=True))
        height = max(self.measure_height(text, style, width - COLUMN_GAP) for text, style, width in cells)
        self.reserve_height(min(height, MAX_UNBROKEN_HEIGHT) + 2 * CELL_PADDING)
        first_page, top, x = self.page, self.y + CELL_PADDING, self.l_margin
        for text, style, width in cells:
            self.set_y(top)
            self.write_text(text, style, x=x, width=width - COLUMN_GAP)
            x += width
        self.set_y((top + height if self.page == first_page else self.y) + CELL_PADDING)
        self.draw_divider()

    def write_fields(self, fields: Fields) -> None:
        """Write each field that has a value as a label and value row."""
        for label, value in fields:
            if value:
                self.write_row(
                    [label, value], [styles.LABEL, styles.BODY], [LABEL_WIDTH, self.epw - LABEL_WIDTH]
                )

    def write_table(self, headings: Sequence[str], rows: Iterable[Sequence[str]]) -> None:
        column_count = len(headings)
        widths = [LABEL_WIDTH, *[(self.epw - LABEL_WIDTH) / (column_count - 1)] * (column_count - 1)]
        self.write_row(headings, [styles.TABLE_HEADING] * column_count, widths)
        for row in rows:
            self.write_row(row, [styles.BODY] * column_count, widths)

    def footer(self) -> None:
        self.set_y(-FOOTER_OFFSET - 2)
        self.draw_divider()

    def write_footers(self, text: str) -> None:
        """Call after the last page is written, when the page count is known."""
        self.set_auto_page_break(False)
        for page_number in range(1, self.pages_count + 1):
            self.page = page_number
            # The local context makes fpdf2 select the font again on each page.
            with self.local_context():
                self.set_y(-FOOTER_OFFSET)
                self.write_text(text, styles.FOOTNOTE, width=self.epw - 25)
                self.set_y(-FOOTER_OFFSET)
                self.write_text(f"Page {page_number} of {self.pages_count}", styles.CAPTION, align="R")
