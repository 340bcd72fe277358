import pytest

from sketchtally.themes.rules import parse_daily_ideas


@pytest.mark.parametrize(
    "text",
    [
        "Fern\nPine cone",
        "Fern\r\nPine cone\r\n",
        "\n  Fern  \n\n \t \nPine cone\n\n",
        "1. Fern\n2. Pine cone",
        "\N{BYTE ORDER MARK}1. Fern\r\n2. Pine cone",
        "1.Fern\n2.Pine cone\n3.",
        "01) Fern\n02) Pine cone",
        "(1) Fern\n(2) Pine cone",
        "1: Fern\n2: Pine cone",
        "1 - Fern\n2 – Pine cone",
        "1 Fern\n2 Pine cone",
        "1\tFern\r\n2\tPine cone",
        "#1 Fern\n#2 Pine cone",
        "Day 1: Fern\nday 2 - Pine cone",
        "- Fern\n* Pine cone",
        "•\tFern\n•Pine cone",
    ],
)
def test_list_formats_give_the_same_ideas(text):
    assert parse_daily_ideas(text) == ["Fern", "Pine cone"]


@pytest.mark.parametrize(
    "idea", ["1 pear", "3 pears", "3-legged stool", "1.5 litres", "12:30 lunch", "Day trip", "1984"]
)
def test_idea_that_resembles_a_list_marker_is_unchanged(idea):
    assert parse_daily_ideas(f"{idea}\nFern") == [idea, "Fern"]


def test_numbered_idea_keeps_its_own_number():
    assert parse_daily_ideas("1. 3 pears") == ["3 pears"]


def test_blank_text_has_no_ideas():
    assert parse_daily_ideas(" \r\n") == []
