"""Access to the children of a feed element by their conventional prefixed names."""

from collections import defaultdict

from tangent.sources.parsers.markup import Element, get_local_name, get_text
from tangent.sources.parsers.urls import resolve_web_url

# Feeds vary the case, scheme and path of namespace URIs, so a distinctive part identifies each.
_PREFIXES_BY_URI_PART = {
    "itunes.com": "itunes:",
    "podcastindex": "podcast:",
    "podlove.org/simple-chapters": "psc:",
    "search.yahoo.com/mrss": "media:",
    "purl.org/rss/1.0/modules/content": "content:",
    "purl.org/dc/": "dc:",
    "w3.org/2005/atom": "atom:",
}


class FeedElement:
    """A channel or an entry. Methods that take several names use the first that has a value."""

    def __init__(self, element: Element, base_url: str | None):
        self.base_url = base_url
        self._children: dict[str, list[Element]] = defaultdict(list)
        self._index_children(element)

    def _index_children(self, element: Element) -> None:
        for child in element.iterchildren("*"):
            name = _get_prefixed_name(child)
            self._children[name].append(child)
            if name in ("media:group", "psc:chapters", "itunes:category"):
                self._index_children(child)

    def find_all(self, *names: str) -> list[Element]:
        return [child for name in names for child in self._children.get(name, ())]

    def find_text(self, *names: str) -> str:
        return next(filter(None, map(get_text, self.find_all(*names))), "")

    def find_url(self, *names: str) -> str | None:
        return next(filter(None, map(self.get_url, self.find_all(*names))), None)

    def get_url(self, child: Element) -> str | None:
        """Return the URL in an attribute of `child`, in its `url` child or in its text."""
        reference = child.get("url") or child.get("href") or child.get("uri")
        return resolve_web_url(reference or child.findtext("url") or child.text, self.base_url)


def _get_prefixed_name(element: Element) -> str:
    tag = element.tag.lower()
    if not tag.startswith("{"):
        # No namespace, or a prefix that the feed did not declare.
        return str(tag)
    known_prefixes = (prefix for part, prefix in _PREFIXES_BY_URI_PART.items() if part in tag)
    declared_prefix = f"{element.prefix}:" if element.prefix else ""
    return next(known_prefixes, declared_prefix) + get_local_name(element)
