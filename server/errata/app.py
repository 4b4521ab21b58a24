"""Application factories."""

from apiflask import APIFlask
from flask import Response
from werkzeug.middleware.proxy_fix import ProxyFix

from errata import health
from errata.account import routes as account_routes
from errata.analysis import routes as analysis_routes
from errata.analysis.model_client import init_model_client
from errata.auth import routes as auth_routes
from errata.auth.mail import init_mail
from errata.database import init_database
from errata.error_handlers import register_error_handlers
from errata.events import AsyncMode, init_events
from errata.json_parsing import ApiRequest, StrictJsonProvider
from errata.openapi import configure_openapi
from errata.rate_limits import init_rate_limits
from errata.redis_client import init_redis
from errata.settings import ProductionSettings, Settings, load_settings
from errata.subscriptions import routes as subscription_routes
from errata.subscriptions.app_store import AppStoreVerifier
from errata.subscriptions.transactions import TransactionVerifier, init_transaction_verifier
from errata.sync import routes as sync_routes
from errata.task_queue import init_task_queue

MAX_JSON_BODY_BYTES = 256 * 1024


def create_base_app() -> APIFlask:
    """Create an app that has the routes but no services, which is all `flask spec` needs."""
    app = APIFlask("errata", title="Errata API", version="1.0.0", spec_path=None, docs_path=None)
    app.config["MAX_CONTENT_LENGTH"] = MAX_JSON_BODY_BYTES
    app.json = StrictJsonProvider(app)
    app.request_class = ApiRequest
    app.url_map.merge_slashes = False
    app.after_request(_add_security_headers)
    configure_openapi(app)
    register_error_handlers(app)
    app.register_blueprint(auth_routes.blueprint)
    app.register_blueprint(account_routes.blueprint)
    app.register_blueprint(subscription_routes.blueprint)
    app.register_blueprint(analysis_routes.blueprint)
    app.register_blueprint(sync_routes.blueprint)
    app.register_blueprint(health.blueprint)
    return app


def create_app(
    settings: Settings, verifier: TransactionVerifier, async_mode: AsyncMode
) -> APIFlask:
    app = create_base_app()
    app.secret_key = settings.secret_key.get_secret_value()
    init_database(app, settings.database_url)
    redis = init_redis(app, str(settings.redis_url))
    init_rate_limits(app, redis, settings.redis_key_prefix)
    init_task_queue(app, settings)
    init_events(app, settings, async_mode)
    init_mail(app, settings)
    init_model_client(app, settings)
    init_transaction_verifier(app, verifier)
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0
    )
    return app


def create_production_app(async_mode: AsyncMode) -> APIFlask:
    settings = load_settings(ProductionSettings)
    try:
        verifier = AppStoreVerifier(settings.app_store_root_certificate_path.read_bytes())
    except ValueError:
        raise SystemExit("APP_STORE_ROOT_CERTIFICATE_PATH is not a DER certificate") from None
    return create_app(settings, verifier, async_mode)


def _add_security_headers(response: Response) -> Response:
    response.headers["Cache-Control"] = "no-store"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
