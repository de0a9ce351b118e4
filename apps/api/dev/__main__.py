"""The operator's commands on the dev database with stand-ins, and the dev server."""

import email_validator

from dev.configuration import DATA_DIRECTORY, build_dev_services, build_dev_settings
from dev.seed import prepare_database
from dev.server import serve_api
from tangent.cli import LazyGroup
from tangent.logs import configure_logging
from tangent.runtime import Runtime


def load_runtime() -> Runtime:
    settings = build_dev_settings(DATA_DIRECTORY)
    runtime = Runtime(settings, build_dev_services(settings))
    prepare_database(runtime)
    return runtime


if __name__ == "__main__":
    configure_logging()
    # Accepts addresses under the reserved `.test` domain, since no mail is sent.
    email_validator.TEST_ENVIRONMENT = True
    LazyGroup(commands=[serve_api], help="Run Tangent for development.")(obj=load_runtime)
