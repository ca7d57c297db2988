"""Finds the users that a comment's text mentions."""

import re
from collections import defaultdict
from collections.abc import Mapping, Sequence
from uuid import UUID

from scrapline.core.text import is_word_character, normalize_text
from scrapline.models import Comment, MentionSpan
from scrapline.tasks.comment_schemas import CommentSegment

NameIndex = dict[str, list[UUID]]

# Typed text can be longer than its normalized form: repeated spaces, decomposed characters.
NAME_LENGTH_MARGIN = 8


def build_name_index(names_by_user_id: Mapping[UUID, str]) -> NameIndex:
    """Index each full name and its leading words. A full name overrides the start of a longer one."""
    full_names: NameIndex = defaultdict(list)
    partial_names: NameIndex = defaultdict(list)
    for user_id, name in names_by_user_id.items():
        words = normalize_text(name).split()
        full_names[" ".join(words)].append(user_id)
        for word_count in range(1, len(words)):
            partial_names[" ".join(words[:word_count])].append(user_id)
    return {**partial_names, **full_names}


def index_existing_mentions(comment: Comment) -> NameIndex:
    name_index: NameIndex = {}
    for span in comment.mention_spans:
        typed_name = comment.text[span["start"] + 1 : span["end"]]
        name_index.setdefault(normalize_text(typed_name), []).append(UUID(span["user_id"]))
    return name_index


def has_word_character_at(text: str, index: int) -> bool:
    return 0 <= index < len(text) and is_word_character(text[index])


def match_longest_name(text: str, start: int, name_index: NameIndex, max_length: int) -> str | None:
    """Return the longest run of whole words at `start`, within one line, that is in `name_index`."""
    line = text[start : start + max_length].partition("\n")[0]
    for length in range(len(line), 0, -1):
        typed_name = line[:length]
        is_word_end = not typed_name[-1].isspace() and not has_word_character_at(text, start + length)
        if is_word_end and normalize_text(typed_name) in name_index:
            return typed_name
    return None


def find_mention_spans(
    text: str, name_index: NameIndex, selected_user_ids: Sequence[UUID]
) -> list[MentionSpan]:
    """Return the mentions in the text.

    A name that several users share resolves to the next of them in `selected_user_ids`, if any.
    """
    max_length = max(map(len, name_index), default=0) + NAME_LENGTH_MARGIN
    unused_selections = list(selected_user_ids)
    spans = []
    for at_sign in re.finditer(r"@(?=[^\s@])", text):
        if has_word_character_at(text, at_sign.start() - 1):
            continue
        typed_name = match_longest_name(text, at_sign.end(), name_index, max_length)
        if typed_name is None:
            continue
        user_ids = name_index[normalize_text(typed_name)]
        if selections := [user_id for user_id in unused_selections if user_id in user_ids]:
            unused_selections.remove(selections[0])
            user_ids = selections[:1]
        if len(set(user_ids)) == 1:
            end = at_sign.end() + len(typed_name)
            spans.append(MentionSpan(start=at_sign.start(), end=end, user_id=str(user_ids[0])))
    return spans


def split_segments(comment: Comment) -> list[CommentSegment]:
    """Split the comment into mentions and plain text.

    The API sends segments, not offsets, because JavaScript indexes strings by UTF-16 code unit.
    """
    segments = []
    offset = 0
    for span in comment.mention_spans:
        segments.append(CommentSegment(text=comment.text[offset : span["start"]], user_id=None))
        offset = span["end"]
        segments.append(
            CommentSegment(text=comment.text[span["start"] : offset], user_id=UUID(span["user_id"]))
        )
    segments.append(CommentSegment(text=comment.text[offset:], user_id=None))
    return [segment for segment in segments if segment.text]
