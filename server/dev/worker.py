"""`python -m dev.worker`: runs the Celery worker that sends sign-in mail to the SMTP sink."""

from dev.environment import configure_environment, load_dev_settings
from dev.services import require_redis
from dev.verifier import FakeTransactionVerifier
from errata.app import create_app
from errata.settings import Settings, load_settings


def main() -> None:
    configure_environment(load_dev_settings())
    settings = load_settings(Settings)
    require_redis(str(settings.redis_url))
    app = create_app(settings, FakeTransactionVerifier(), async_mode="threading")
    celery = app.extensions["celery"]
    celery.worker_main(["--quiet", "worker", "--pool=solo", "--without-mingle", "--loglevel=INFO"])


if __name__ == "__main__":
    main()
