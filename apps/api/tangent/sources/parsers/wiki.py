"""MediaWiki pages: REST `with_html`, Parsoid HTML, `action=parse` and TextExtracts responses."""

import re
from dataclasses import replace
from typing import Any
from urllib.parse import quote, urlsplit

from tangent.sources.errors import SourceError
from tangent.sources.parsers.documents import Article, Credit, Section
from tangent.sources.parsers.markup import Element, parse_html
from tangent.sources.parsers.text import normalize_text
from tangent.sources.parsers.urls import resolve_web_url
from tangent.sources.parsers.wiki_content import (
    convert_wiki_extract,
    convert_wiki_html,
    has_disambiguation_marker,
)

JsonObject = dict[str, Any]

MISSING_PAGE_MESSAGE = "That wiki page is missing: no page with this title exists."
_RESPONSE_KEYS = {"parse", "query", "error", "errors", "html", "httpCode", "batchcomplete"}
_DISAMBIGUATION_LEAD = re.compile(r"\b(?:may|can|might|commonly) (?:also )?refers? to\b[^.]*:")
_DEFAULT_HOST = "en.wikipedia.org"
_WIKIPEDIA_LICENSE_NAME = "CC BY-SA 4.0"
_WIKIPEDIA_LICENSE_URL = "https://creativecommons.org/licenses/by-sa/4.0/"


def is_wiki_response(response: JsonObject) -> bool:
    return not _RESPONSE_KEYS.isdisjoint(response)


def is_wiki_html(root: Element) -> bool:
    return bool(root.xpath("//*[contains(@class, 'mw-parser-output') or @data-mw-section-id]"))


def parse_wiki_response(response: JsonObject, url: str | None) -> Article:
    """Parse an API response. `url`, where it was fetched from, names the wiki."""
    match response:
        case {"html": str(html), "title": str(title)}:
            article = parse_wiki_html(parse_html(html), url, title)
            return _apply_stated_license(article, response.get("license"))
        case {"parse": {"title": str(title), "text": str(html) | {"*": str(html)}}}:
            return parse_wiki_html(parse_html(html), url, title)
        case {"query": {"pages": [dict(page), *_]}}:
            return _parse_query_page(page, url)
        case {"query": {"pages": dict(pages)}} if pages:
            return _parse_query_page(next(iter(pages.values())), url)
        case {"error": {"code": "missingtitle" | "nosuchpageid"}} | {"httpCode": 404}:
            raise SourceError(MISSING_PAGE_MESSAGE)
        case {"errors": [{"code": "missingtitle" | "nosuchpageid"}, *_]}:
            raise SourceError(MISSING_PAGE_MESSAGE)
        case {"error": {"info": str(reason)}} | {"httpReason": str(reason)}:
            raise SourceError(f"The wiki refused the request: {normalize_text(reason)[:200]}")
    raise SourceError("This wiki response has no page text.")


def parse_wiki_html(root: Element, url: str | None, title: str | None = None) -> Article:
    page_url = _find_page_url(root)
    title = title or root.xpath("string(//*[@id='firstHeading'])") or root.findtext(".//title")
    title = normalize_text(title or "Untitled article")
    if has_disambiguation_marker(root):
        raise _build_disambiguation_error(title)
    if redirects := root.xpath("//link[@rel='mw:PageProp/redirect']/@href"):
        target = redirects[0].removeprefix("./").replace("_", " ")
        raise SourceError(f"“{title}” only redirects to “{target}”. Import that page instead.")
    # A page saved from a browser has the site's navigation around its content.
    for content in root.xpath("//*[@id='mw-content-text']")[:1]:
        root.body.text, root.body[:] = None, [content]
    return _build_article(title, convert_wiki_html(root), page_url, url)


def _find_page_url(root: Element) -> str | None:
    links = root.xpath("//link[@rel='dc:isVersionOf' or @rel='canonical']/@href")
    return resolve_web_url(links[0]) if links else None


def _parse_query_page(page: object, url: str | None) -> Article:
    match page:
        case {"missing": _, "title": str(title)} | {"invalid": _, "title": str(title)}:
            raise SourceError(
                f"The wiki page “{title}” is missing: no page with this title exists."
            )
        case {"pageprops": {"disambiguation": _}, "title": str(title)}:
            raise _build_disambiguation_error(title)
        case {"extract": str(extract), "title": str(title)}:
            is_html = extract.lstrip().startswith("<")
            sections = (
                convert_wiki_html(parse_html(extract)) if is_html else convert_wiki_extract(extract)
            )
            return _build_article(normalize_text(title), sections, None, url)
    raise SourceError("This wiki response has no page text.")


def _build_article(
    title: str, sections: list[Section], page_url: str | None, request_url: str | None
) -> Article:
    lead = sections[0].markdown.partition("\n")[0] if sections else ""
    if title.endswith("(disambiguation)") or _DISAMBIGUATION_LEAD.search(lead[:300]):
        raise _build_disambiguation_error(title)
    known_url = page_url or request_url
    host = (urlsplit(known_url).hostname if known_url else None) or _DEFAULT_HOST
    page_url = page_url or f"https://{host}/wiki/{quote(title.replace(' ', '_'), safe='/:(),')}"
    credit = Credit(host, page_url)
    if host.endswith(".wikipedia.org"):
        credit = Credit(
            "Wikipedia", page_url, _WIKIPEDIA_LICENSE_NAME, _WIKIPEDIA_LICENSE_URL, not known_url
        )
    return Article(title, sections, credit=credit)


def _apply_stated_license(article: Article, stated_license: object) -> Article:
    match stated_license:
        case {"title": str(name), "url": str(url)} if name:
            credit = replace(article.credit, license_name=name, license_url=resolve_web_url(url))
            return replace(article, credit=credit)
    return article


def _build_disambiguation_error(title: str) -> SourceError:
    return SourceError(
        f"“{title}” is a disambiguation page, not an article. Import one of the pages it lists."
    )
