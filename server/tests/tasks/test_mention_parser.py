from uuid import UUID, uuid4

import pytest

from scrapline.tasks.mention_parser import build_name_index, find_mention_spans

NAMES_BY_USER_ID = {
    uuid4(): name
    for name in ["Ravi", "Ravi Kumar", "सीता", "राम", "Neha Kapoor", "Neha Shah", "Imran Khan", "B"]
}


@pytest.mark.parametrize(
    ("text", "expected_names"),
    [
        ("@B please check", ["B"]),
        ("@Ravi Kumar and @Ravi.", ["Ravi Kumar", "Ravi"]),
        ("@Ravi\nKumar is the customer", ["Ravi"]),
        ("(@imran) has the keys", ["Imran Khan"]),
        ("@Neha  Shah's lead", ["Neha Shah"]),
        ("@सीता। देखो", ["सीता"]),
        ("@Neha please call", []),
        ("@Ravindra @रामू", []),
        ("a@b.example सीता@b.example", []),
        ("20 kg @ Ravi", []),
    ],
)
def test_typed_name_resolves_only_when_one_user_matches(text, expected_names):
    spans = find_mention_spans(text, build_name_index(NAMES_BY_USER_ID), [])

    assert [NAMES_BY_USER_ID[UUID(span["user_id"])] for span in spans] == expected_names


def test_selections_resolve_duplicate_names_in_order():
    first_id, second_id = uuid4(), uuid4()
    name_index = build_name_index({first_id: "Ravi", second_id: "Ravi"})

    spans = find_mention_spans("@Ravi @Ravi", name_index, [second_id, first_id])

    assert [UUID(span["user_id"]) for span in spans] == [second_id, first_id]


def test_selection_without_its_name_in_the_text_is_ignored():
    assert find_mention_spans("@nobody", build_name_index(NAMES_BY_USER_ID), list(NAMES_BY_USER_ID)) == []
