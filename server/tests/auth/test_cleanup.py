from datetime import timedelta

import time_machine

from errata.auth.models import SignInCode, UserSession
from errata.auth.tasks import delete_expired_credentials
from tests.support.constants import EMAIL, OTHER_EMAIL
from tests.support.helpers import select_values


def test_deletes_expired_codes_only(app, client):
    with time_machine.travel(timedelta(minutes=-11)):
        client.send_code(OTHER_EMAIL)
    client.send_code(EMAIL)

    delete_expired_credentials()

    assert select_values(app, SignInCode.email) == ["learner@example.com"]


def test_deletes_expired_sessions_only(app, user, sign_in):
    with time_machine.travel(timedelta(days=-181)):
        sign_in(OTHER_EMAIL)

    delete_expired_credentials()

    [user_id] = select_values(app, UserSession.user_id)
    assert str(user_id) == user.get("/account").json()["id"]


def test_schedules_the_cleanup_hourly(app):
    assert list(app.extensions["celery"].conf.beat_schedule.values()) == [
        {"task": "errata.auth.tasks.delete_expired_credentials", "schedule": timedelta(hours=1)}
    ]
