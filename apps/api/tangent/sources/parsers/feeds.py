"""Podcast and video feeds: RSS with iTunes, Podcasting 2.0, Podlove and Media RSS, and Atom."""

from tangent.sources.errors import SourceError
from tangent.sources.parsers.chapters import build_markers, find_show_note_markers
from tangent.sources.parsers.documents import Episode, Feed
from tangent.sources.parsers.feed_elements import FeedElement
from tangent.sources.parsers.feed_links import list_transcript_links, select_media
from tangent.sources.parsers.markup import (
    convert_html_to_text,
    find_descendants,
    get_text,
    parse_xml,
)
from tangent.sources.parsers.text import normalize_text
from tangent.sources.parsers.times import parse_date, parse_duration, parse_seconds

_TITLE_NAMES = ("title", "atom:title", "itunes:title", "media:title")
_DESCRIPTION_NAMES = (
    "description", "content:encoded", "itunes:summary", "atom:summary", "atom:content",
    "media:description", "itunes:subtitle",
)  # fmt: skip
_DATE_NAMES = ("pubdate", "atom:published", "dc:date", "atom:updated")
_COVER_NAMES = ("itunes:image", "media:thumbnail", "image", "atom:logo")


def parse_feed(text: str, base_url: str | None = None) -> Feed:
    """Parse a feed. `base_url`, the feed's own URL, resolves relative links."""
    root = parse_xml(text)
    channel = FeedElement(next(iter(find_descendants(root, "channel")), root), base_url)
    base_url = base_url or channel.find_url("link")
    show = _Show(channel)
    entries = find_descendants(root, "item") or find_descendants(root, "entry")
    episodes: dict[tuple[str, str], Episode] = {}
    for entry in entries:
        if episode := _parse_episode(FeedElement(entry, base_url), show):
            episodes.setdefault((episode.guid or episode.title, episode.media_url), episode)
    if entries and not episodes:
        raise SourceError("This feed has no episodes with audio or video.")
    return Feed(show.title, show.cover_url, list(episodes.values()), len(entries) - len(episodes))


class _Show:
    """The channel's values that every episode inherits."""

    def __init__(self, channel: FeedElement):
        self.title = channel.find_text(*_TITLE_NAMES) or "Untitled show"
        self.cover_url = channel.find_url(*_COVER_NAMES)
        self.page_url = channel.find_url("link")
        self.language = channel.find_text("language") or "en"
        self.copyright = channel.find_text("podcast:license", "copyright", "atom:rights") or None
        self.categories = _list_categories(channel)


def _parse_episode(entry: FeedElement, show: _Show) -> Episode | None:
    media = select_media(entry)
    if media is None:
        return None
    item_type, media_url = media
    descriptions = [
        convert_html_to_text("".join(element.itertext()))
        for element in entry.find_all(*_DESCRIPTION_NAMES)
    ]
    description = max(descriptions, key=len, default="")
    podlove_markers = build_markers(
        (parse_seconds(chapter.get("start", "")), chapter.get("title", ""))
        for chapter in entry.find_all("psc:chapter")
    )
    dates = (parse_date(get_text(element)) for element in entry.find_all(*_DATE_NAMES))
    cover_url = entry.find_url(*_COVER_NAMES)
    return Episode(
        type=item_type,
        title=entry.find_text(*_TITLE_NAMES) or "Untitled episode",
        media_url=media_url,
        show_title=show.title,
        guid=entry.find_text("guid", "atom:id") or None,
        description=description,
        duration_sec=_find_duration(entry),
        published_at=next(filter(None, dates), None),
        page_url=entry.find_url("link") or show.page_url,
        cover_url=cover_url or show.cover_url,
        inherits_cover=cover_url is None,
        copyright=show.copyright,
        categories=list(dict.fromkeys(_list_categories(entry) + show.categories)),
        transcript_links=list_transcript_links(entry, show.language),
        chapters_url=entry.find_url("podcast:chapters"),
        markers=podlove_markers or find_show_note_markers(description),
    )


def _find_duration(entry: FeedElement) -> int | None:
    texts = [entry.find_text("itunes:duration")]
    texts += [content.get("duration", "") for content in entry.find_all("media:content")]
    return next(filter(None, map(parse_duration, texts)), None)


def _list_categories(element: FeedElement) -> list[str]:
    names = (
        normalize_text(category.get("text") or category.get("term") or category.text or "")
        for category in element.find_all("itunes:category", "category", "atom:category")
    )
    return [name for name in names if name]
