from io import BytesIO

import pytest
from pypdf import PdfReader

from scrapline.audit import styles
from scrapline.audit.document import Document
from scrapline.audit.formatting import format_registration
from tests.factories.vehicles import create_vehicle


def list_glyph_texts(text):
    """Return the characters that each glyph of the first font stands for."""
    document = Document()
    document.write_text(text, styles.BODY)
    document.output()
    return {"".join(map(chr, glyph.unicode)) for glyph, _ in document.current_font.subset.items() if glyph}


@pytest.mark.parametrize(
    ("name", "expected_ligature"),
    [("लक्ष्मी", "क्ष्"), ("Ravi ज्ञानेश", "ज्ञ"), ("कुर्\u200dहाडे", "र्\u200d")],
)
def test_a_devanagari_conjunct_is_one_glyph(name, expected_ligature):
    assert expected_ligature in list_glyph_texts(name)


@pytest.mark.parametrize("name", ["सीता राम", "கமல்", "José", "{nb}", "**a** <b>b</b> [c](d)", "a) Tj (\\"])
async def test_user_text_is_printed_as_typed(session, export_text, name):
    assert name in await export_text(await create_vehicle(session, customer_name=name))


async def test_a_character_without_a_glyph_is_printed_as_its_code_point(session, export_text):
    vehicle = await create_vehicle(session, customer_name="Ravi 🚗 李\x07")

    assert "Ravi [U+1F697] [U+674E][U+0007]" in await export_text(vehicle)


@pytest.mark.parametrize("note", ["x" * 2000, "x " * 1000, "x\n" * 200], ids=["word", "words", "lines"])
def test_long_text_wraps_without_loss(note):
    document = Document()

    document.write_fields([("Note", note), ("Reason", "Last field")])

    lines = [
        line
        for page in PdfReader(BytesIO(document.output())).pages
        for line in page.extract_text().splitlines()
    ]
    assert "".join(lines).count("x") == note.count("x")
    assert max(map(len, lines)) < 100
    assert lines[-1] == "Reason Last field"


def test_a_conjunct_is_one_glyph_after_unshaped_text():
    document = Document()

    document.write_fields([("Status", "Closed"), ("Customer", "ज्ञानेश")])
    document.output()

    glyphs = [glyph for glyph, _ in document.fonts["notosansdevanagari"].subset.items() if glyph]
    assert tuple(map(ord, "ज्ञ")) in [glyph.unicode for glyph in glyphs]


@pytest.mark.parametrize(
    ("registration_number", "expected_text"),
    [("DL3CAB4821", "DL 3C AB 4821"), ("HR261234", "HR 26 1234"), ("21BH0001AA", "21BH0001AA")],
)
def test_a_registration_is_spaced_as_in_the_app(registration_number, expected_text):
    assert format_registration(registration_number) == expected_text
