"""The public page that a share link shows outside the app."""

from http import HTTPStatus
from pathlib import Path

from flask import render_template
from werkzeug import Response

from tangent.catalog.types import ItemType
from tangent.errors import NotFoundError
from tangent.http.context import PublicContext
from tangent.sharing.service import build_share_path, resolve_share_link

APP_URL_PREFIX = "tangent:/"
LOGO_FILE = Path(__file__).with_name("logo.png")
LOGO_ROUTE = "/logo.png"
TYPE_LABELS = {
    ItemType.PODCAST: "Podcast",
    ItemType.BOOK: "Book lens",
    ItemType.VIDEO: "Video",
    ItemType.WIKI: "Wiki",
}
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'unsafe-inline'; img-src 'self' https:; "
        "frame-ancestors 'none'"
    ),
    # The URL holds the token, which must not reach a cover's host or a search index.
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex",
}


def render_share_page(context: PublicContext, token: str) -> Response:
    logo_url = context.base_url + LOGO_ROUTE
    try:
        content = resolve_share_link(context, token)
    except NotFoundError:
        html = render_template("share_unavailable.html", logo_url=logo_url)
        return Response(html, HTTPStatus.NOT_FOUND, PAGE_HEADERS, mimetype="text/html")
    html = render_template(
        "share.html",
        item=content.item,
        type_label=TYPE_LABELS[content.item.type],
        quotation=content.passage.text if content.passage else "",
        logo_url=logo_url,
        page_url=context.base_url + build_share_path(token),
        app_url=APP_URL_PREFIX + build_share_path(token),
    )
    return Response(html, headers=PAGE_HEADERS, mimetype="text/html")
