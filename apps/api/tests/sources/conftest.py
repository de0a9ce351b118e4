from dataclasses import replace
from io import BytesIO

import pytest
from sqlalchemy import select

from dev.fixture_fetcher import FixtureSourceFetcher
from tangent.catalog.models import ContentItem
from tangent.sources.errors import HostUnreachableError
from tangent.sources.fetching import CacheValidators, FetchResult
from tangent.sources.jobs import run_queued_imports


class StubFetcher:
    """`responses` maps a URL to its text, to an exception, or to a function that returns text."""

    def __init__(self):
        self.responses = {}
        self.requests = []

    def fetch(self, request, destination):
        self.requests.append(request)
        response = self.responses.get(request.url, HostUnreachableError("Couldn't find the host."))
        if isinstance(response, BaseException):
            raise response
        text = response() if callable(response) else response
        validators = CacheValidators(etag=str(hash(text)))
        if request.validators == validators:
            return FetchResult(request.url, validators, is_modified=False)
        destination.write(text.encode())
        return FetchResult(request.url, validators)


class Console:
    """An editor's requests, each followed by a run of the job process."""

    def __init__(self, client, runtime):
        self.client = client
        self.runtime = runtime

    def run_job(self, response):
        assert response.status_code == 200, response.json
        run_queued_imports(self.runtime)
        return self.client.get(f"/admin/imports/{response.json['id']}").json

    def import_link(self, url, **fields):
        return self.run_job(self.client.post("/admin/imports", json={"url": url, **fields}))

    def upload(self, file_name, content, **fields):
        form = {"file": (BytesIO(content), file_name), **fields}
        return self.run_job(self.client.post("/admin/imports/upload", data=form))

    def import_episodes(self, url, indexes, follow=False):
        job = self.import_link(url)
        selection = {"indexes": indexes, "follow": follow}
        response = self.client.post(f"/admin/imports/{job['id']}/episodes", json=selection)
        run_queued_imports(self.runtime)
        return response

    def list_jobs(self):
        return self.client.get("/admin/imports").json["items"]

    def list_items(self):
        with self.runtime.open_session() as session:
            return session.scalars(select(ContentItem).order_by(ContentItem.number)).all()

    def list_files(self):
        paths = self.runtime.settings.media_directory.rglob("*")
        return sorted(path.name for path in paths if path.is_file())


@pytest.fixture
def fetcher():
    return StubFetcher()


@pytest.fixture
def services(services, fetcher):
    return replace(services, source_fetcher=FixtureSourceFetcher(fetcher))


@pytest.fixture
def console(editor, runtime):
    return Console(editor, runtime)
