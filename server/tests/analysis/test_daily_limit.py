import pytest
import time_machine

from harness.api_client import ApiClient
from tests.support.helpers import count_concurrent_statuses, get_error


@pytest.fixture
def clock():
    with time_machine.travel("2026-03-10T23:00:00+00:00") as clock:
        yield clock


def get_used_count(client):
    return client.get("/account").json()["aiUsage"]["usedCount"]


def test_admits_50_of_200_concurrent_requests(api_server, subscriber):
    with ApiClient(api_server.url, subscriber.token) as client:
        statuses = count_concurrent_statuses(200, lambda _: client.post_analysis())

    assert statuses == {200: 50, 429: 150}


def test_rejects_a_summary_after_50_analyses(subscriber, clock):
    for _ in range(50):
        subscriber.post_analysis()

    assert get_error(subscriber.post_summary()) == (429, "daily_limit_reached")


def test_reports_the_used_count_in_the_account(subscriber, clock):
    subscriber.post_analysis()
    subscriber.post_summary()

    assert get_used_count(subscriber) == 2


def test_does_not_count_invalid_requests(subscriber, clock):
    subscriber.post_analysis(problemText="")

    assert get_used_count(subscriber) == 0


def test_counts_each_subscription_separately(subscriber, other_subscriber, clock):
    other_subscriber.post_analysis()

    assert get_used_count(subscriber) == 0


def test_keeps_the_count_when_the_subscription_moves(subscriber, other_user, app_store, clock):
    subscriber.post_analysis()

    other_user.put_subscription(app_store.sign_transaction())

    assert get_used_count(other_user) == 1


def test_resets_the_count_at_midnight_utc(subscriber, clock):
    subscriber.post_analysis()

    clock.move_to("2026-03-11T00:00:00+00:00")

    assert get_used_count(subscriber) == 0
