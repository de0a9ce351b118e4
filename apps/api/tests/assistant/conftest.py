from types import SimpleNamespace

import pytest

from tangent.catalog.drafts import SegmentDraft
from tangent.catalog.types import ItemType, SegmentKind

ARTICLE_SECTIONS = {
    None: "Stoicism is a school of philosophy that rests a good life on character. "
    "Zeno of Citium founded it in Athens around 300 BCE.",
    "The painted porch": "The name Stoicism comes from a colonnade beside the marketplace.",
    "Emotions": "Stoics regard anger and fear as mistaken judgements about value.",
    "Later influence": "Stoicism shaped modern cognitive therapy and military training.",
    "Physics": "Stoic physics describes nature as one living, rational whole.",
}
CHAPTERS = {
    "Debts": "Stoicism taught Marcus gratitude toward his teachers and parents.",
    "Mornings": "Stoics rehearse the difficulties of each day before breakfast.",
    "Secret retreat": "Stoicism offers a secret citadel inside every quiet mind.",
}
TRANSCRIPT = [
    "Stoicism separates what you control from weather, luck and reputation.",
    "Stoicism fans can use promo code CALM for a discount on mattresses.",
    *["We pause for a moment here."] * 7,
    "Stoicism has a secret exercise called voluntary discomfort for courage.",
]
OTHER_ARTICLES = {
    "Gravity": "Gravity is the curving of spacetime by mass. Newton founded its theory in 1687.",
    "Sleep": "Sleep is a resting state that strengthens memories and repairs tissue.",
    "Volcano": "A volcano is an opening through which molten rock reaches the surface.",
}


@pytest.fixture
def catalog(add_item):
    """Four items on Stoicism, whose locked text contains "secret", and three on other subjects."""
    for title, body in OTHER_ARTICLES.items():
        add_item(
            title=title, topics=["science"], segments=[SegmentDraft(SegmentKind.SECTION, body)]
        )
    sections = [SegmentDraft(SegmentKind.SECTION, b, title=t) for t, b in ARTICLE_SECTIONS.items()]
    chapters = [SegmentDraft(SegmentKind.CHAPTER, b, title=t) for t, b in CHAPTERS.items()]
    lines = [
        SegmentDraft(SegmentKind.TRANSCRIPT_LINE, text, start_sec=95 + index)
        for index, text in enumerate(TRANSCRIPT)
    ]
    scenes = [
        SegmentDraft(SegmentKind.BREAKDOWN, body, title=title, start_sec=130)
        for title, body in (
            ("Rings", "Stoics widen their concern from family to strangers and foreigners."),
            ("Cousins", "Stoic writers suggest calling a distant cousin brother or sister."),
        )
    ]
    return SimpleNamespace(
        article_id=add_item(title="Stoicism", read_minutes=7, segments=sections),
        book_id=add_item(
            title="Meditations", type=ItemType.BOOK, read_minutes=14, segments=chapters
        ),
        podcast_id=add_item(
            title="Control", type=ItemType.PODCAST, duration_sec=600, segments=lines
        ),
        video_id=add_item(title="Circles", type=ItemType.VIDEO, duration_sec=60, segments=scenes),
    )
