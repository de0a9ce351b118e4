"""The application factory."""

from flask import Flask
from werkzeug.middleware.proxy_fix import ProxyFix

from tangent.http.error_handler import handle_error
from tangent.http.request_log import register_request_log
from tangent.routers import ROUTERS
from tangent.runtime import Runtime, Services
from tangent.settings import Settings


def create_app(settings: Settings, services: Services) -> Flask:
    app = Flask("tangent", static_folder=None)
    app.extensions["tangent"] = Runtime(settings, services)
    for router in ROUTERS:
        app.register_blueprint(router.blueprint)
    app.register_error_handler(Exception, handle_error)
    register_request_log(app)
    if proxy_count := settings.trusted_proxy_count:
        app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
            app.wsgi_app, x_for=proxy_count, x_proto=proxy_count
        )
    return app


def get_runtime(app: Flask) -> Runtime:
    runtime: Runtime = app.extensions["tangent"]
    return runtime
