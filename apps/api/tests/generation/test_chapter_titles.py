import pytest

from tangent.generation.chapter_titles import format_chapter_titles


@pytest.mark.parametrize(
    ("titles", "expected"),
    [
        (["Chapter I. THE ART OF WAR", "Chapter II. ENERGY"], ["The Art of War", "Energy"]),
        (["I ONE'S DAY", "II HENRY VIII"], ["One's Day", "Henry VIII"]),
        (["I - Introductory", "II - Of Liberty"], ["Introductory", "Of Liberty"]),
        (["Preface", "1: Bread", "2: Salt"], ["Preface", "Bread", "Salt"]),
        (["BOOK I", None, "BOOK III"], ["Book I", "Chapter 2", "Book III"]),
    ],
)
def test_numbering_and_upper_case_are_removed(titles, expected):
    assert format_chapter_titles(titles) == expected


@pytest.mark.parametrize(
    "titles",
    [["I Went Home", "12 Rules", "Salt", "Bread"], ["DNA", "Cells"], ["Book I", "Book II"]],
)
def test_numbers_and_acronyms_that_belong_to_a_title_stay(titles):
    assert format_chapter_titles(titles) == titles
