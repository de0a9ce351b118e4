"""The dev server: the production application with stand-ins, CORS and jobs in one process."""

import logging
import signal
from contextlib import ExitStack
from pathlib import Path
from tempfile import TemporaryDirectory

import click
from apscheduler.schedulers.background import BackgroundScheduler
from flask import Flask, Response, abort, request, send_file
from flask_cors import CORS
from werkzeug.serving import make_server

from dev.configuration import DATA_DIRECTORY, build_dev_services, build_dev_settings
from dev.fixture_fetcher import FIXTURE_PATH_PREFIX, FIXTURE_PATHS
from dev.logins import create_test_login
from dev.seed import prepare_database, publish_sample_catalog
from tangent.app import create_app, get_runtime
from tangent.http.router import DEFAULT_MAX_BODY_BYTES
from tangent.jobs import add_jobs
from tangent.settings import Settings

PAGES_DIRECTORY = Path(__file__).parent / "pages"


def create_dev_app(settings: Settings) -> Flask:
    app = create_app(settings, build_dev_services(settings))
    # The browser preview runs on another origin.
    CORS(app, expose_headers=["Date", "Retry-After", "Content-Range"], max_age=3600)

    @app.before_request
    def create_requested_test_login() -> None:
        if request.endpoint == "auth.request_code":
            request.max_content_length = DEFAULT_MAX_BODY_BYTES
            body = request.get_json(silent=True)
            if isinstance(body, dict):
                create_test_login(get_runtime(app), str(body.get("email")).strip().lower())

    @app.get("/dev/<any(terms, privacy):name>")
    def get_legal_page(name: str) -> Response:
        return send_file(PAGES_DIRECTORY / f"{name}.html")

    @app.get(f"{FIXTURE_PATH_PREFIX}<name>")
    def get_fixture(name: str) -> Response:
        """The app streams a fixture feed's audio from here, as it would from a publisher."""
        return send_file(FIXTURE_PATHS.get(name) or abort(404))

    return app


@click.command("serve")
@click.option("--host", default="127.0.0.1", show_default=True)
@click.option("--port", default=8000, show_default=True)
@click.option("--in-memory", "is_in_memory", is_flag=True, help="Keep nothing after exit.")
def serve_api(host: str, port: int, is_in_memory: bool) -> None:
    """Migrate, load the sample catalog once, serve the API and run jobs."""
    # Werkzeug's access log prints paths, which contain media tokens.
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with ExitStack() as stack:
        data_directory = (
            Path(stack.enter_context(TemporaryDirectory())) if is_in_memory else DATA_DIRECTORY
        )
        app = create_dev_app(build_dev_settings(data_directory, is_in_memory=is_in_memory))
        prepare_database(get_runtime(app))
        publish_sample_catalog(get_runtime(app))
        # `make_server` has no debugger, which would let anyone on the network run code.
        server = make_server(host, port, app, threaded=True)
        scheduler = BackgroundScheduler(timezone="UTC")
        add_jobs(scheduler, get_runtime(app))
        scheduler.start()
        stack.callback(scheduler.shutdown)
        click.echo(f"Tangent API listening on http://{host}:{server.port}")
        server.serve_forever()
