"""The characters that a search ignores. Each pattern is valid in both Python and PostgreSQL.

Changing one needs a migration that rebuilds `leads.search_text` and `ix_tasks_title_trigram`.
"""

from sqlalchemy import ColumnElement, Text, literal_column

DOTS = r".\u0970"
ACCENTS = r"\u0300-\u036f"
NUKTAS = r"\u093c\u09bc\u0a3c\u0abc\u0b3c\u0cbc"
INVISIBLE_CHARACTERS = r"\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f\ufeff"
IGNORED_CHARACTERS = f"[{DOTS}{ACCENTS}{NUKTAS}{INVISIBLE_CHARACTERS}]"
APOSTROPHES = r"[`\u02bc\u2018\u2019]"


def fold_column(column_name: str) -> ColumnElement[str]:
    """Return the SQL form of `fold_text`. It binds no parameter, so that it can match an index."""
    visible_text = f"regexp_replace(normalize({column_name}, NFKD), '{IGNORED_CHARACTERS}', '', 'g')"
    return literal_column(f"lower(regexp_replace({visible_text}, '{APOSTROPHES}', '''', 'g'))", Text)
