import unicodedata

MASK_CHARACTER = "*"


def normalize_text(text: str) -> str:
    """Fold case, compatibility characters, digit scripts and whitespace, for comparison and search."""
    folded_text = unicodedata.normalize("NFKC", text).casefold()
    if not folded_text.isascii():
        folded_text = "".join(str(unicodedata.decimal(character, character)) for character in folded_text)
    return " ".join(folded_text.split())


def compact_identifier(identifier: str) -> str:
    """Keep only the letters and digits of a normalized registration or certificate number."""
    return "".join(filter(str.isalnum, normalize_text(identifier)))


def is_word_character(character: str) -> bool:
    """Return True for a letter, a digit or a combining mark, such as a vowel sign of an Indian script."""
    return unicodedata.category(character)[0] in "LMN"


def is_masked_copy(text: str | None, original_text: str | None) -> bool:
    """Return whether `text` equals `original_text` in every character that an erasure has not masked."""
    if text is None or original_text is None or len(text) != len(original_text):
        return False
    return all(
        character in (original, MASK_CHARACTER)
        for character, original in zip(text, original_text, strict=True)
    )
