import pytest

from tangent.text.markdown import convert_markdown_to_text


@pytest.mark.parametrize(
    ("markdown", "expected"),
    [
        ("Plain\ntext.\n\nSecond.", "Plain text.\n\nSecond."),
        ("**Bold**, *italic*, `code`, [a link](https://example.com)", "Bold, italic, code, a link"),
        ("## Heading\n- one\n- two\n\n> quote", "Heading\n\none\n\ntwo\n\nquote"),
        (r"2 \* 3 &amp; snake_case_name", "2 * 3 & snake_case_name"),
        ("Before\n\n```\ncode\n```\n\n| a |\n| - |\n| b |\n\n![alt](x.png)", "Before"),
    ],
)
def test_convert_markdown_to_text_keeps_only_the_prose(markdown, expected):
    assert convert_markdown_to_text(markdown) == expected
