"""Enumerations shared by the catalog's models, schemas and importers."""

from enum import StrEnum


class ItemType(StrEnum):
    PODCAST = "podcast"
    BOOK = "book"
    VIDEO = "video"
    WIKI = "wiki"


class ItemStatus(StrEnum):
    DRAFT = "draft"
    REVIEW = "review"
    PUBLISHED = "published"
    WITHDRAWN = "withdrawn"


class SegmentKind(StrEnum):
    KEY_MOMENT = "key_moment"
    INSIGHT = "insight"
    TRANSCRIPT_LINE = "transcript_line"
    CHAPTER = "chapter"
    CHAPTER_HIGHLIGHT = "chapter_highlight"
    TAKEAWAY = "takeaway"
    BREAKDOWN = "breakdown"
    SECTION = "section"
