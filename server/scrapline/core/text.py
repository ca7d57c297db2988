import unicodedata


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
