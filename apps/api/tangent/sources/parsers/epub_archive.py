"""The container of an EPUB: its entries, manifest, spine and table of contents."""

import posixpath
import unicodedata
import zlib
from io import BytesIO
from typing import NamedTuple
from urllib.parse import unquote
from zipfile import BadZipFile, ZipFile

from tangent.sources.errors import SizeLimitError, SourceError
from tangent.sources.limits import MAX_UNPACKED_EPUB_BYTES
from tangent.sources.parsers.markup import (
    Element,
    find_descendants,
    get_local_name,
    get_text,
    parse_html,
    parse_xml,
)
from tangent.sources.parsers.text import decode_text

_DAMAGED_MESSAGE = "This EPUB is damaged or password-protected, so it can't be opened."
_DOCUMENT_SUFFIXES = (".xhtml", ".html", ".htm")


class TocEntry(NamedTuple):
    title: str
    level: int
    path: str
    fragment: str


class EpubArchive:
    """Reads entries from memory only: nothing is extracted and remote resources are ignored."""

    def __init__(self, content: bytes):
        try:
            self._zip_file = ZipFile(BytesIO(content))
        except (BadZipFile, NotImplementedError, ValueError) as error:
            raise SourceError(_DAMAGED_MESSAGE) from error
        # ZipFile never returns more than an entry's declared size, so the sum is a true bound.
        if sum(entry.file_size for entry in self._zip_file.infolist()) > MAX_UNPACKED_EPUB_BYTES:
            raise SizeLimitError("Unpacked, this EPUB", MAX_UNPACKED_EPUB_BYTES)
        names = [name for name in self._zip_file.namelist() if not name.startswith("__MACOSX/")]
        self._paths = {_fold_path(name): name for name in names}
        self._paths_by_file_name = {
            posixpath.basename(key): name for key, name in self._paths.items()
        }
        self._package_path = self._find_package_path()
        self.package = parse_xml(self.read_text(self._package_path))
        self._manifest = [
            (item, path)
            for item in find_descendants(self.package, "item")
            if (path := self._resolve_path(item.get("href", ""), self._package_path))
        ]

    def read_bytes(self, path: str) -> bytes:
        try:
            return self._zip_file.read(path)
        except (BadZipFile, zlib.error, RuntimeError, EOFError, ValueError) as error:
            raise SourceError(_DAMAGED_MESSAGE) from error

    def read_text(self, path: str) -> str:
        return decode_text(self.read_bytes(path))

    def list_document_paths(self) -> list[str]:
        """Return the text documents in reading order; without a usable spine, manifest order."""
        paths_by_id = {
            item.get("id"): path
            for item, path in self._manifest
            if "html" in item.get("media-type", "") or path.lower().endswith(_DOCUMENT_SUFFIXES)
        }
        spine_paths = [
            paths_by_id[reference.get("idref")]
            for reference in find_descendants(self.package, "itemref")
            if reference.get("idref") in paths_by_id and reference.get("linear") != "no"
        ]
        paths = list(dict.fromkeys(spine_paths or paths_by_id.values()))
        if self._list_encrypted_paths().intersection(paths):
            raise SourceError("This EPUB is copy-protected (DRM), so its text can't be read.")
        return paths

    def find_cover_path(self) -> str | None:
        metas = find_descendants(self.package, "meta")
        cover_ids = {meta.get("content") for meta in metas if meta.get("name") == "cover"}
        for item, path in self._manifest:
            if "cover-image" in item.get("properties", "") or item.get("id") in cover_ids:
                return path
        return None

    def list_toc_entries(self) -> list[TocEntry]:
        """Return the entries of the EPUB 3 navigation document, or else of the EPUB 2 NCX."""
        nav_entries: list[TocEntry] = []
        ncx_entries: list[TocEntry] = []
        for item, path in self._manifest:
            if "nav" in item.get("properties", "").split():
                nav_entries = self._read_navigation_document(path)
            elif path.lower().endswith(".ncx"):
                ncx_entries = self._read_ncx(path)
        return nav_entries or ncx_entries

    def _read_navigation_document(self, path: str) -> list[TocEntry]:
        navs = list(parse_html(self.read_text(path)).iter("nav"))
        toc_navs = [nav for nav in navs if "toc" in nav.get("epub:type", "").split()] or navs
        entries = (
            self._build_entry(link, len(list(link.iterancestors("li"))), link.get("href", ""), path)
            for nav in toc_navs[:1]
            for link in nav.iter("a")
        )
        return [entry for entry in entries if entry]

    def _read_ncx(self, path: str) -> list[TocEntry]:
        entries = []
        for point in find_descendants(parse_xml(self.read_text(path)), "navpoint"):
            children = {get_local_name(child): child for child in point.iterchildren("*")}
            if "navlabel" in children and "content" in children:
                level = len(list(point.iterancestors()))
                href = children["content"].get("src", "")
                entries.append(self._build_entry(children["navlabel"], level, href, path))
        return [entry for entry in entries if entry]

    def _build_entry(self, label: Element, level: int, href: str, toc_path: str) -> TocEntry | None:
        reference, _, fragment = href.partition("#")
        path = self._resolve_path(reference, toc_path)
        return TocEntry(get_text(label), level, path, unquote(fragment)) if path else None

    def _find_package_path(self) -> str:
        declared_paths = [
            self._resolve_path(root_file.get("full-path", ""), "")
            for root_file in self._find_metadata_elements("container.xml", "rootfile")
        ]
        present_paths = [path for key, path in self._paths.items() if key.endswith(".opf")]
        path = next(filter(None, [*declared_paths, *present_paths]), None)
        if path is None:
            raise SourceError(
                "This archive isn't an EPUB. Upload a book as EPUB, text or Markdown."
            )
        return path

    def _list_encrypted_paths(self) -> set[str | None]:
        references = self._find_metadata_elements("encryption.xml", "cipherreference")
        return {self._resolve_path(reference.get("URI", ""), "") for reference in references}

    def _find_metadata_elements(self, file_name: str, local_name: str) -> list[Element]:
        path = self._resolve_path(f"META-INF/{file_name}", "")
        return find_descendants(parse_xml(self.read_text(path)), local_name) if path else []

    def _resolve_path(self, href: str, referrer_path: str) -> str | None:
        """Return the entry that `href` names, despite wrong case, escaping or directory."""
        if not href or "://" in href:
            return None
        keys = [
            _fold_path(posixpath.join(posixpath.dirname(referrer_path), reference))
            for reference in (unquote(href), href)
        ]
        exact_paths = (self._paths[key] for key in keys if key in self._paths)
        return next(exact_paths, self._paths_by_file_name.get(posixpath.basename(keys[0])))


def _fold_path(path: str) -> str:
    normalized_path = posixpath.normpath(path.replace("\\", "/")).lstrip("/")
    return unicodedata.normalize("NFC", normalized_path).casefold()
