from datetime import date

import pytest
from hypothesis import given, settings, strategies

from sketchtally.account_data.file_names import build_drawing_file_name


def build_file_name(title):
    return build_drawing_file_name(sequence_number=7, local_date=date(2027, 1, 13), title=title)


@pytest.mark.parametrize(
    ("title", "expected_suffix"),
    [
        ("After the rain", "_After-the-rain"),
        ("", ""),
        ("❤️🎨", ""),
        ("../../notes/2", "_notes-2"),
        ('C:\\Ink "study"?', "_C-Ink-study"),
        ("two\nlines.", "_two-lines"),
        ("Café 毎日 हिन्दी", "_Café-毎日-हिन्दी"),
        ("𠮷" * 60, "_" + "𠮷" * 40),
    ],
)
def test_file_name_keeps_only_the_words_of_the_title(title, expected_suffix):
    assert build_file_name(title) == f"0007_2027-01-13{expected_suffix}.jpg"


@settings(derandomize=True, deadline=None)
@given(strategies.text(max_size=60))
def test_any_title_gives_a_portable_file_name(title):
    file_name = build_file_name(title)

    assert file_name.isprintable()
    assert set(file_name).isdisjoint('/\\:*?"<>| ')
    assert len(file_name.encode()) <= 255
